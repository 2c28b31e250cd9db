import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IntakeStatus } from '../calories/intakeStatus';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { calculateBalance } from '../meals/calorieBalance';
import type { DayLog } from '../meals/dayLog';
import { sumKcal } from '../meals/meal';
import { GUTTER, RADII, SPACING, TOUCH_TARGET, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useIsLargeText } from '../theme/useIsLargeText';
import { CalorieRing } from './CalorieRing';

export const RING_SIZE = 136;
const NARROW_RING_SIZE = 116;
const LARGE_TEXT_RING_SIZE = 152;
const NARROW_WINDOW_WIDTH = 360;

type BadgeStyle = { label: string; icon: IconName; foreground: ColorName; background: ColorName };

const STATUS_BADGES: Record<IntakeStatus, BadgeStyle> = {
  under: { label: 'Under target', icon: 'arrow-down', foreground: 'text', background: 'surfaceMuted' },
  within: {
    label: 'Within target',
    icon: 'checkmark',
    foreground: 'onPrimaryTint',
    background: 'primaryTint',
  },
  over: { label: 'Over target', icon: 'arrow-up', foreground: 'warning', background: 'warningTint' },
};

function StatusBadge({ status }: { status: IntakeStatus }) {
  const colors = useColors();
  const { label, icon, foreground, background } = STATUS_BADGES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <AppText variant="control" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

/** Only today's target opens the explanation, which describes the current plan. */
function TargetLabel({ kcalTarget, isToday }: { kcalTarget: number; isToday: boolean }) {
  const label = (
    <AppText variant="label" color="textMuted" style={styles.targetText}>
      {`Target ${kcalTarget} kcal`}
    </AppText>
  );
  if (!isToday) return <View style={styles.target}>{label}</View>;
  return (
    <Touchable
      accessibilityHint="Explains how the target is calculated"
      onPress={() => router.navigate('/calorie-target')}
      style={styles.target}
    >
      {label}
      <Icon name="information-circle-outline" size={18} color="textMuted" />
    </Touchable>
  );
}

function useRingSize(): number {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  if (useIsLargeText()) return LARGE_TEXT_RING_SIZE;
  return isNarrow ? NARROW_RING_SIZE : RING_SIZE;
}

/** The ring beside the day's balance. With large text, the ring is above it. */
export function CalorieSummary({ dayLog, isToday }: { dayLog: DayLog; isToday: boolean }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const ringSize = useRingSize();
  const { meals, kcalTarget } = dayLog;
  const balance = calculateBalance(sumKcal(meals), kcalTarget, isToday);
  const color = balance.status === 'over' ? 'accent' : 'primary';
  const isUnlogged = !isToday && meals.length === 0;
  // Today is unfinished, so being under its target is not a result yet.
  const hasBadge = !isUnlogged && !(isToday && balance.status === 'under');
  const alignment = { alignItems: isLargeText ? 'center' : 'flex-start' } as const;

  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <CalorieRing kcalEaten={balance.kcalEaten} kcalTarget={kcalTarget} color={color} size={ringSize} />
      {!isLargeText && <View style={[styles.separator, { backgroundColor: colors.divider }]} />}
      <View style={[styles.balance, alignment]}>
        {isUnlogged ? (
          <AppText variant="heading">Not logged</AppText>
        ) : (
          <View accessible style={alignment}>
            {hasBadge && <StatusBadge status={balance.status} />}
            <AppText isNumeric variant="metric" color={color}>
              {balance.kcalDifference}
            </AppText>
            <AppText isStrong>{balance.differenceLabel}</AppText>
          </View>
        )}
        <TargetLabel kcalTarget={kcalTarget} isToday={isToday} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md, padding: GUTTER },
  row: { flexDirection: 'row', gap: 0 },
  separator: { width: 1, height: 96, marginHorizontal: '6%' },
  // The negative margin offsets the empty part of the target's touch area.
  balance: { flexShrink: 1, marginBottom: -SPACING.md },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  target: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  targetText: { flexShrink: 1 },
});
