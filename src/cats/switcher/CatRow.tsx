import { StyleSheet, View } from 'react-native';

import { classifyIntake } from '../../calories/intakeStatus';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsCatEditable } from '../../premium/useGates';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatShortDate } from '../../utils/dateFormat';
import type { LocalDate } from '../../utils/localDate';
import { formatWeight, type WeightUnit } from '../../utils/units';
import { CatAvatar } from '../CatAvatar';
import { CatDetails } from './CatDetails';
import type { CatSummary } from './catSummaries';

const AVATAR_SIZE = 52;

type Props = {
  summary: CatSummary;
  isSelected: boolean;
  isExpanded: boolean;
  onSelect(): void;
  onToggle(): void;
};

function describeSummary(summary: CatSummary, today: LocalDate, unit: WeightUnit): string {
  const { cat, weightKg, weightDate, kcalEaten, kcalTarget } = summary;
  const weight = formatWeight(weightKg, unit);
  if (cat.archived) return `${weight} on ${formatShortDate(weightDate, today)}`;
  const target = kcalTarget === null ? '' : ` of ${kcalTarget}`;
  return `${weight} · ${Math.round(kcalEaten)}${target} kcal today`;
}

function IntakeBar({ kcalEaten, kcalTarget }: { kcalEaten: number; kcalTarget: number }) {
  const colors = useColors();
  const backgroundColor = classifyIntake(kcalEaten, kcalTarget) === 'over' ? colors.accent : colors.primary;
  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={{ flex: Math.min(1, kcalEaten / kcalTarget), backgroundColor }} />
    </View>
  );
}

/** One cat of the switcher. An archived cat cannot be selected, so its row opens its details. */
export function CatRow({ summary, isSelected, isExpanded, onSelect, onToggle }: Props) {
  const { cat, kcalEaten, kcalTarget } = summary;
  const colors = useColors();
  const description = describeSummary(summary, useToday(), useWeightUnit());
  const isLocked = !useIsCatEditable(cat) && !cat.archived;

  return (
    <>
      <View style={styles.row}>
        <Touchable
          {...(cat.archived
            ? { 'aria-expanded': isExpanded, onPress: onToggle }
            : { role: 'radio', 'aria-checked': isSelected, onPress: onSelect })}
          aria-label={`${cat.name}, ${isLocked ? 'read-only, ' : ''}${description}`}
          style={styles.content}
        >
          <View style={[styles.avatar, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
            <CatAvatar cat={cat} size={AVATAR_SIZE} />
            {isSelected && (
              <View
                style={[styles.check, { backgroundColor: colors.primary, borderColor: colors.background }]}
              >
                <Icon name="checkmark" size={14} color="onPrimary" />
              </View>
            )}
          </View>
          <View style={styles.texts}>
            <View style={styles.title}>
              <AppText variant="heading" numberOfLines={2} style={styles.name}>
                {cat.name}
              </AppText>
              {isLocked && (
                <View style={[styles.tag, { backgroundColor: colors.warningTint }]}>
                  <Icon name="lock-closed" size={12} color="warning" />
                  <AppText variant="control" color="warning">
                    Read-only
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="label" color="textMuted">
              {description}
            </AppText>
            {!cat.archived && kcalTarget !== null && (
              <IntakeBar kcalEaten={kcalEaten} kcalTarget={kcalTarget} />
            )}
          </View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
          label={`Options for ${cat.name}`}
          color="textMuted"
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      </View>
      {isExpanded && <CatDetails cat={cat} />}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: GUTTER,
    paddingVertical: SPACING.md,
  },
  avatar: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  check: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  track: { height: 4, flexDirection: 'row', marginTop: 6, borderRadius: RADII.pill, overflow: 'hidden' },
});
