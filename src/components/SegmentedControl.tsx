import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { RadioOption, type Option } from './RadioOption';

export type ChoiceProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

export function toOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** One choice among a few short options, in one row. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.primaryTint, borderColor: colors.primary },
              ]}
            >
              <AppText isCentered variant="control" color={isSelected ? 'onPrimaryTint' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.button, paddingHorizontal: 2 },
  segment: { flex: 1, paddingVertical: SPACING.xs, paddingHorizontal: 2 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
