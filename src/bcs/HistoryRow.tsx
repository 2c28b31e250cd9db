import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { SwipeableRow } from '../components/SwipeableRow';
import { RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { formatDayLabel } from '../utils/dateFormat';
import type { LocalDate } from '../utils/localDate';
import type { BcsEntry } from './bcsEntry';
import { IDEAL_SCORE } from './score';
import { describeScore, getScoreLabel } from './scoreDescriptions';
import { useDeleteBcsEntry } from './useDeleteBcsEntry';

type Props = { entry: BcsEntry; today: LocalDate; isEditable: boolean; showsPhotoIcon: boolean };

function ScoreBadge({ score }: { score: number }) {
  const colors = useColors();
  const isIdeal = score === IDEAL_SCORE;
  return (
    <View style={[styles.badge, { backgroundColor: isIdeal ? colors.primaryTint : colors.surfaceMuted }]}>
      <AppText isNumeric variant="heading" color={isIdeal ? 'onPrimaryTint' : 'text'}>
        {score}
      </AppText>
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({ entry, today, isEditable, showsPhotoIcon }: Props) {
  const deleteEntry = useDeleteBcsEntry();
  const date = formatDayLabel(entry.date, today);
  const editEntry = () => router.navigate({ pathname: '/log-bcs', params: { entryId: entry.id } });

  return (
    <SwipeableRow
      leading={<ScoreBadge score={entry.score} />}
      title={getScoreLabel(entry.score)}
      subtitle={entry.note ? `${date} · ${entry.note}` : date}
      value={showsPhotoIcon && <Icon name="image-outline" size={20} color="textMuted" />}
      aria-label={[describeScore(entry.score), date, entry.note, showsPhotoIcon && 'with photo']
        .filter(Boolean)
        .join(', ')}
      deleteLabel={`Delete score of ${date}`}
      onPress={isEditable ? editEntry : undefined}
      onDelete={isEditable ? () => deleteEntry(entry) : undefined}
    />
  );
});

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
