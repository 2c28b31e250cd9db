import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../components/ChoiceChips';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useServices } from '../services/ServicesContext';
import { GUTTER, SPACING } from '../theme/tokens';
import { formatTime } from '../utils/dateFormat';
import type { LocalTime } from '../utils/localDate';
import { getWeekdayName, WEEKDAY_OPTIONS } from './reminderWording';

type RowProps<Value> = { label: string; value: Value; onChange(value: Value): void };

type PickerRowProps = PropsWithChildren<{
  label: string;
  icon: IconName;
  valueText?: string;
  isOpen: boolean;
  onPress(): void;
}>;

/** A row with its current value, and its picker below it while open. */
function PickerRow({ label, icon, valueText, isOpen, onPress, children }: PickerRowProps) {
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={label}
        value={valueText}
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={onPress}
      />
      {isOpen && <View style={styles.picker}>{children}</View>}
    </>
  );
}

export function TimeRow({ label, value, onChange }: RowProps<LocalTime>) {
  const { DateTimePicker, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerRow
      label={label}
      icon="time-outline"
      valueText={formatTime(value, locale.uses24HourClock)}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
    >
      <DateTimePicker
        mode="time"
        label={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerRow>
  );
}

/** `value` is an ISO weekday. */
export function WeekdayRow({ label, value, onChange }: RowProps<number>) {
  const [isOpen, setIsOpen] = useState(false);
  function chooseWeekday(isoWeekday: number) {
    onChange(isoWeekday);
    setIsOpen(false);
  }
  return (
    <PickerRow
      label={label}
      icon="calendar-outline"
      valueText={getWeekdayName(value)}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
    >
      <ChoiceChips label={label} options={WEEKDAY_OPTIONS} value={value} onChange={chooseWeekday} />
    </PickerRow>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md } });
