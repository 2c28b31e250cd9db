import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADII, SPACING, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useIsLargeText } from '../theme/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Tone = 'info' | 'neutral' | 'warning' | 'danger';

const TONE_STYLES: Record<Tone, { foreground: ColorName; background: ColorName; icon?: IconName }> = {
  info: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  warning: { foreground: 'warning', background: 'warningTint', icon: 'alert-circle-outline' },
  danger: { foreground: 'danger', background: 'dangerTint', icon: 'warning-outline' },
};

export type Action = { label: string; onPress(): void };

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Text only: a `danger` notice reads it aloud. */
  children?: ReactNode;
  actions?: readonly Action[];
  /** Adds the page gutters, for use between full-width rows. */
  isInset?: boolean;
};

export function Notice({ tone = 'info', icon, title, children, actions = [], isInset }: Props) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background, icon: toneIcon } = TONE_STYLES[tone];
  const iconName = icon ?? toneIcon;
  const message = Children.toArray(children).join('');
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, isInset && styles.inset, { backgroundColor: colors[background] }]}
    >
      {iconName && !isLargeText && <Icon name={iconName} size={20} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <AppText isStrong color={foreground}>
            {title}
          </AppText>
        ) : null}
        {children ? (
          <AppText variant="label" color={foreground}>
            {children}
          </AppText>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
                <AppText isStrong variant="label" color={foreground} style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  inset: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -SPACING.sm },
  action: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
