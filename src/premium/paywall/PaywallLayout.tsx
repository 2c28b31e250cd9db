import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/artwork/Illustration';
import { closeScreen } from '../../components/closeScreen';
import { IconButton } from '../../components/IconButton';
import { ScreenBody } from '../../components/ScreenBody';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useUsableHeight } from './useUsableHeight';

const SHORT_WINDOW_HEIGHT = 700;

type Props = PropsWithChildren<{
  title: string;
  message: string;
  footer: ReactNode;
  /** Lets the illustration take the height that `children` leave free. */
  isHeroLarge?: boolean;
}>;

/** A modal with an illustrated headline, and a Close button that never scrolls away. */
export function PaywallLayout({ title, message, footer, isHeroLarge, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWindowShort = useUsableHeight() < SHORT_WINDOW_HEIGHT;
  // An iOS sheet starts below the status bar; an Android modal covers the window.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  const illustrationWidth = (isWindowShort ? 96 : 164) * (isHeroLarge ? 1.7 : 1);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
      <View style={{ height: topInset, backgroundColor: colors.header }} />
      <IconButton
        icon="close"
        label="Close"
        backgroundColor="surface"
        onPress={closeScreen}
        style={[styles.close, { top: topInset + SPACING.md, borderColor: colors.divider }]}
      />
      <ScreenBody footer={footer}>
        <View style={[styles.hero, isHeroLarge && styles.largeHero, { backgroundColor: colors.header }]}>
          <Illustration name="premium" width={illustrationWidth} />
          <AppText isCentered variant="control" color="primary">
            Tabbyweight Premium
          </AppText>
          <AppText isCentered role="heading" variant="title">
            {title}
          </AppText>
          <AppText isCentered color="textMuted">
            {message}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { position: 'absolute', right: SPACING.md, zIndex: 1, borderWidth: 1 },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  largeHero: { flexGrow: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
