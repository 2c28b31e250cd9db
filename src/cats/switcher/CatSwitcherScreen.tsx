import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { Button } from '../../components/Button';
import { closeScreen } from '../../components/closeScreen';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { useRunAction } from '../../components/useRunAction';
import type { Reader } from '../../database/statements';
import { useQuery } from '../../database/useQuery';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { useCats, useSelectedCat } from '../CatsContext';
import { SELECTED_CAT_ID } from '../selectedCat';
import { CatRow } from './CatRow';
import { listCatSummaries, type CatSummary } from './catSummaries';

const PLACEHOLDER_ROW_HEIGHT = 72;

function CatList({ summaries }: { summaries: readonly CatSummary[] }) {
  const { preferences, haptics } = useServices();
  const runAction = useRunAction();
  const selectedCatId = useSelectedCat()?.id;
  const activeSummaries = summaries.filter(({ cat }) => !cat.archived);
  const archivedSummaries = summaries.filter(({ cat }) => cat.archived);
  // With at most one active cat there is no choice to make, so the first row starts expanded.
  const [expandedCatId, setExpandedCatId] = useState(
    activeSummaries.length <= 1 ? (activeSummaries[0] ?? archivedSummaries[0])?.cat.id : undefined,
  );
  // A double tap must not go back twice.
  const isClosingRef = useRef(false);

  async function selectCat(catId: string) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    haptics.playSelection();
    if (await runAction(() => preferences.set(SELECTED_CAT_ID, catId))) closeScreen();
    else isClosingRef.current = false;
  }

  function renderRow(summary: CatSummary) {
    const { id } = summary.cat;
    return (
      <CatRow
        key={id}
        summary={summary}
        isSelected={id === selectedCatId}
        isExpanded={id === expandedCatId}
        onSelect={() => selectCat(id)}
        onToggle={() => setExpandedCatId(id === expandedCatId ? undefined : id)}
      />
    );
  }

  if (summaries.length === 0) {
    return <EmptyState illustration="welcome" title="No cats yet" message="Add your cat to get started." />;
  }
  return (
    <>
      {activeSummaries.map(renderRow)}
      {activeSummaries.length === 0 && (
        <EmptyState
          isCompact
          illustration="backup"
          title="Every cat is archived"
          message="Their records are kept. Unarchive a cat to carry on, or add a new one."
        />
      )}
      {archivedSummaries.length > 0 && <SectionHeader title="Archived" />}
      {archivedSummaries.map(renderRow)}
    </>
  );
}

export function CatSwitcherScreen() {
  const today = useToday();
  const cats = useCats();
  const state = useQuery(useCallback((reader: Reader) => listCatSummaries(reader, today), [today]));
  // The editor's own gate shows the paywall, and continues with the form after a purchase.
  const footer = <Button icon="add" label="Add cat" onPress={() => router.navigate('/cat-editor')} />;
  return (
    <Sheet title="Your cats" layout="rows" footer={footer}>
      <QueryView state={state} blockHeights={cats.map(() => PLACEHOLDER_ROW_HEIGHT)}>
        {(summaries) => <CatList summaries={summaries} />}
      </QueryView>
    </Sheet>
  );
}
