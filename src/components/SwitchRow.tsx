import { useState } from 'react';
import { Platform, Pressable, Switch } from 'react-native';

import { PRESSED_OPACITY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  /** Stores the value and reports its own failure. */
  onChange(isOn: boolean): Promise<unknown>;
};

/** A row with the system's switch. The whole row is the touch target; a screen reader focuses the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const colors = useColors();
  // Without it, the native switch would move back until the value has been stored.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const value = pendingValue ?? isOn;

  async function changeValue(newValue: boolean) {
    setPendingValue(newValue);
    await onChange(newValue);
    setPendingValue(null);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => changeValue(!value)}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <ListRow
        {...rowProps}
        value={
          <Switch
            accessible
            // Unlike View, Switch does not translate `aria-label`.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={changeValue}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={Platform.select({ android: value ? colors.primaryTint : colors.divider })}
          />
        }
      />
    </Pressable>
  );
}
