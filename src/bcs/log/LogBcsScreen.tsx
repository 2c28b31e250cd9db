import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { EditableCatGate } from '../../cats/EditableCatGate';
import { RecordLoader } from '../../components/RecordLoader';
import type { Reader } from '../../database/statements';
import { getBcsEntry } from '../bcsRepository';
import { BcsEditor, EDIT_TITLE, LOG_TITLE } from './BcsEditor';

function StoredEntryEditor({ entryId }: { entryId: string }) {
  const query = useCallback((reader: Reader) => getBcsEntry(reader, entryId), [entryId]);
  return (
    <RecordLoader title={EDIT_TITLE} recordName="score" query={query}>
      {(entry) => (
        <EditableCatGate title={EDIT_TITLE} catId={entry.catId}>
          {(cat) => <BcsEditor cat={cat} entry={entry} />}
        </EditableCatGate>
      )}
    </RecordLoader>
  );
}

/** Edits `entryId`, or logs a score for `catId` or the selected cat. */
export function LogBcsScreen() {
  const { entryId, catId } = useLocalSearchParams<{ entryId?: string; catId?: string }>();
  if (entryId) return <StoredEntryEditor entryId={entryId} />;
  return (
    <EditableCatGate title={LOG_TITLE} catId={catId}>
      {(cat) => <BcsEditor cat={cat} entry={null} />}
    </EditableCatGate>
  );
}
