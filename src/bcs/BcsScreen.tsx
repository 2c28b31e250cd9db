import { router } from 'expo-router';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Cat } from '../cats/cat';
import { useTabCat } from '../cats/CatsContext';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { ScreenBody } from '../components/ScreenBody';
import { SectionHeader } from '../components/SectionHeader';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useIsCatEditable, useIsFeatureAllowed } from '../premium/useGates';
import { useToday } from '../services/useToday';
import { SPACING } from '../theme/tokens';
import { hasPhoto, type BcsEntry } from './bcsEntry';
import { listBcsEntries } from './bcsRepository';
import { ScoreOverview } from './chart/ScoreOverview';
import { HistoryRow } from './HistoryRow';
import { IdealWeightOffer } from './IdealWeightOffer';
import { PhotoHistory } from './photos/PhotoHistory';
import { VetAdvice } from './VetAdvice';

function BcsHistory({ cat, entries }: { cat: Cat; entries: BcsEntry[] }) {
  const today = useToday();
  const isEditable = useIsCatEditable(cat);
  const arePhotosAllowed = useIsFeatureAllowed('bcsPhotos');
  const [latest] = entries;

  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => (
        <HistoryRow
          entry={item}
          today={today}
          isEditable={isEditable}
          showsPhotoIcon={arePhotosAllowed && hasPhoto(item)}
        />
      )}
      ListHeaderComponent={
        latest && (
          <>
            <ScoreOverview entries={entries} />
            <VetAdvice isInset catName={cat.name} score={latest.score} />
            {isEditable && <IdealWeightOffer cat={cat} entry={latest} />}
            <PhotoHistory entries={entries} />
            <SectionHeader title="History" />
          </>
        )
      }
      ListEmptyComponent={
        <EmptyState
          illustration="bcs"
          title="No body condition score yet"
          message={`Weight alone doesn’t show how much is fat. Feel ${cat.name}’s ribs, compare with nine drawings, and repeat about once a month.`}
        />
      }
      tabIndex={0}
      windowSize={7}
      contentContainerStyle={styles.list}
    />
  );
}

export function BcsScreen() {
  const cat = useTabCat();
  const isEditable = useIsCatEditable(cat);
  const state = useQuery(useCallback((reader: Reader) => listBcsEntries(reader, cat.id), [cat.id]));
  return (
    <ScreenBody
      layout="fixed"
      footer={isEditable && <Button icon="add" label="Log BCS" onPress={() => router.navigate('/log-bcs')} />}
    >
      <QueryView state={state} blockHeights={[120, 200, 48, 48]}>
        {(entries) => <BcsHistory key={cat.id} cat={cat} entries={entries} />}
      </QueryView>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: SPACING.lg } });
