import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'aria-label'
> & {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Replaces the icon, for example with a photo. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. A string is shown as a muted value. */
  value?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
};

/** A full-width row. With large text, the value and the action move below the title. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  action,
  hasChevron,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueContent = typeof value === 'string' ? <AppText color="textMuted">{value}</AppText> : value;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />)}
      <View style={styles.text}>
        <AppText isStrong color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueContent}
      </View>
      {!isLargeText && valueContent}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  const contentStyle = [styles.content, !isLargeText && styles.fill];

  return (
    <View style={!isLargeText && styles.row}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={isLargeText ? styles.stackedAction : styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { paddingRight: GUTTER },
  stackedAction: { alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
