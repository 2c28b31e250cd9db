import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { RecordLoader } from '../../components/RecordLoader';
import type { Reader } from '../../database/statements';
import { PremiumGate } from '../../premium/PremiumGate';
import { ReadOnlyGuard } from '../../premium/ReadOnlyGuard';
import { getFirstWeightDate, getLatestWeightEntry } from '../../weight/weightRepository';
import { parseWeightKg } from '../../weight/weightText';
import { listCats } from '../catRepository';
import { CatEditor } from './CatEditor';
import type { StoredCat } from './catForm';

const EDIT_TITLE = 'Edit cat';

async function loadStoredCat(reader: Reader, catId: string): Promise<StoredCat | null> {
  const cat = (await listCats(reader)).find(({ id }) => id === catId);
  if (!cat) return null;
  const { weightKg } = await getLatestWeightEntry(reader, catId);
  return { cat, weightKg, firstWeightDate: await getFirstWeightDate(reader, catId) };
}

function StoredCatEditor({ catId, suggestedTargetKg }: { catId: string; suggestedTargetKg?: string }) {
  const query = useCallback((reader: Reader) => loadStoredCat(reader, catId), [catId]);
  return (
    <RecordLoader title={EDIT_TITLE} recordName="cat" query={query}>
      {(stored) => (
        <ReadOnlyGuard title={EDIT_TITLE} cat={stored.cat}>
          <CatEditor stored={stored} suggestedTargetKg={parseWeightKg(suggestedTargetKg ?? '', 'kg')} />
        </ReadOnlyGuard>
      )}
    </RecordLoader>
  );
}

/** Adds a cat, or edits `catId`. `suggestedTargetKg` fills in a weight-loss plan for the owner to review. */
export function CatEditorScreen() {
  const { catId, suggestedTargetKg } = useLocalSearchParams<{ catId?: string; suggestedTargetKg?: string }>();
  if (catId) return <StoredCatEditor catId={catId} suggestedTargetKg={suggestedTargetKg} />;
  return (
    <PremiumGate feature="addCat">
      <CatEditor stored={null} suggestedTargetKg={null} />
    </PremiumGate>
  );
}
