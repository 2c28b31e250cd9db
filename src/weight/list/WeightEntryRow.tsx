import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SwipeableRow } from '../../components/SwipeableRow';
import { SPACING } from '../../theme/tokens';
import { formatDate, formatFullDate } from '../../utils/dateFormat';
import { formatSignedDifference, formatWeight, type WeightUnit } from '../../utils/units';
import { useDeleteWeightEntry } from '../useDeleteWeightEntry';
import type { EntryRow } from './monthSections';

type Props = { row: EntryRow; unit: WeightUnit; isEditable: boolean };

export const WeightEntryRow = memo(function WeightEntryRow({ row, unit, isEditable }: Props) {
  const { entry, changeKg } = row;
  const deleteEntry = useDeleteWeightEntry();
  const openEditor = () => router.navigate({ pathname: '/log-weight', params: { entryId: entry.id } });
  return (
    <SwipeableRow
      title={formatDate(entry.date, 'EEE, MMM d')}
      subtitle={entry.note}
      value={
        <View style={styles.values}>
          {changeKg !== null && (
            <AppText variant="label" color="textMuted" isNumeric>
              {formatSignedDifference(changeKg, unit)}
            </AppText>
          )}
          <AppText isStrong isNumeric>
            {formatWeight(entry.weightKg, unit)}
          </AppText>
        </View>
      }
      deleteLabel={`Delete weigh-in of ${formatFullDate(entry.date)}`}
      onPress={isEditable ? openEditor : undefined}
      onDelete={isEditable ? () => deleteEntry(entry) : undefined}
    />
  );
});

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
});
