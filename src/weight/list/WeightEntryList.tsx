import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Cat } from '../../cats/cat';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { useIsCatEditable } from '../../premium/useGates';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { GUTTER, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatMonth } from '../../utils/dateFormat';
import type { WeightEntry } from '../weightEntry';
import { groupByMonth } from './monthSections';
import { WeightEntryRow } from './WeightEntryRow';

/** In screens. Each row has its own gesture handlers, so the default of 21 would mount too many. */
const WINDOW_SIZE = 5;

type Props = { cat: Cat; entries: readonly WeightEntry[]; header: ReactElement };

/** Every weigh-in, newest first and grouped by month. `header` scrolls with the list. */
export function WeightEntryList({ cat, entries, header }: Props) {
  const colors = useColors();
  const unit = useWeightUnit();
  const isEditable = useIsCatEditable(cat);
  const sections = useMemo(() => groupByMonth(entries), [entries]);
  return (
    <SectionList
      testID="weight-list"
      sections={sections}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          isStrong
          style={[styles.month, { backgroundColor: colors.background }]}
        >
          {formatMonth(`${section.key}-01`)}
        </AppText>
      )}
      renderItem={({ item }) => <WeightEntryRow row={item} unit={unit} isEditable={isEditable} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  month: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
