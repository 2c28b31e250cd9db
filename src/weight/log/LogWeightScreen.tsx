import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { EditableCatGate } from '../../cats/EditableCatGate';
import { RecordLoader } from '../../components/RecordLoader';
import type { Reader } from '../../database/statements';
import { getWeightEntry } from '../weightRepository';
import { EDIT_TITLE, LOG_TITLE, WeightEditor } from './WeightEditor';

function StoredEntryEditor({ entryId }: { entryId: string }) {
  const query = useCallback((reader: Reader) => getWeightEntry(reader, entryId), [entryId]);
  return (
    <RecordLoader title={EDIT_TITLE} recordName="weigh-in" query={query}>
      {(entry) => (
        <EditableCatGate title={EDIT_TITLE} catId={entry.catId}>
          {(cat) => <WeightEditor cat={cat} entry={entry} />}
        </EditableCatGate>
      )}
    </RecordLoader>
  );
}

/** Edits `entryId`, or logs a weigh-in for `catId` or the selected cat. */
export function LogWeightScreen() {
  const { entryId, catId } = useLocalSearchParams<{ entryId?: string; catId?: string }>();
  if (entryId) return <StoredEntryEditor entryId={entryId} />;
  return (
    <EditableCatGate title={LOG_TITLE} catId={catId}>
      {(cat) => <WeightEditor cat={cat} entry={null} />}
    </EditableCatGate>
  );
}
