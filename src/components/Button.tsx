import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary' },
};

type Props = TouchableProps & {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** Overrides the colour of the label and the icon. */
  color?: ColorName;
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  color,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: Props) {
  const colors = useColors();
  const { background } = VARIANT_COLORS[variant];
  const foreground = color ?? VARIANT_COLORS[variant].foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={background ? 20 : 18} color={foreground} />}
      <AppText
        isStrong
        isCentered={!!background}
        variant={background ? 'body' : 'label'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  filled: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
