import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { RadioOption } from './RadioOption';

/** One choice among options that are too many or too long for one row. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[styles.chip, { backgroundColor: isSelected ? colors.primaryTint : colors.surfaceMuted }]}
          >
            {isSelected && <Icon name="checkmark" size={16} color="onPrimaryTint" />}
            <AppText
              isStrong
              variant="label"
              color={isSelected ? 'onPrimaryTint' : 'textMuted'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
