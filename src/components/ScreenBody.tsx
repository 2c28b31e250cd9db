import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Divider } from './Divider';
import { Snackbar } from './Snackbar';

export type ScreenBodyProps = PropsWithChildren<{
  /** `form` scrolls with gutters and gaps, `rows` scrolls at full width, `fixed` is for a virtualised list. */
  layout?: 'form' | 'rows' | 'fixed';
  /** Docked below the content; usually the screen's one primary button. */
  footer?: ReactNode;
}>;

/** The content of a screen with its snackbar and footer. A tab renders it directly. */
export function ScreenBody({ layout = 'rows', footer, children }: ScreenBodyProps) {
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.fill}>
        {layout === 'fixed' ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.rows, layout === 'form' && styles.form]}
          >
            {children}
          </ScrollView>
        )}
        <Snackbar />
      </View>
      {footer ? (
        <>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { flexGrow: 1, paddingBottom: SPACING.lg },
  form: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
