import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

export type SheetProps = ScreenBodyProps & { title: string; subtitle?: string; onClose?: () => void };

/** The layout of a modal route. */
export function Sheet({ title, subtitle, onClose = closeScreen, layout = 'form', ...bodyProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar; an Android modal covers the window.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <KeyboardSafeView>
      <View style={[styles.header, { marginTop: topInset }]}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScreenBody layout={layout} {...bodyProps} />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, paddingTop: 7 },
});
