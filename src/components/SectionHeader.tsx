import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** A heading above full-width rows. */
export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
