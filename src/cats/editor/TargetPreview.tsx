import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import { calculateDraftTarget, type CatDraft } from './catForm';

/** The calorie target that the form would save. */
export function TargetPreview({ draft }: { draft: CatDraft }) {
  const kcalTarget = calculateDraftTarget(draft);
  if (kcalTarget === null) return null;
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <AppText variant="control" color="textMuted">
        {draft.kcalOverride === null ? 'Daily target' : 'Vet’s daily target'}
      </AppText>
      <AppText isNumeric variant="heading" color="primary">
        {kcalTarget} kcal
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
