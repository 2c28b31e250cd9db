import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { formatDayLabel, formatTime } from '../../utils/dateFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';
import { useInputBoxStyle } from './useInputBoxStyle';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & { isClearable?: boolean };

/** A date (`YYYY-MM-DD`) or time (`HH:mm`) field that opens the system's picker. Its value may be null. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isClearable,
  ...pickerProps
}: Props<Values>) {
  const { DateTimePicker, locale } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const boxStyle = useInputBoxStyle({ isActive: isOpen, hasError: !!error });

  const isDate = pickerProps.mode === 'date';
  const pickerValue = value ?? (isDate ? today : '12:00');
  const formatValue = () =>
    isDate ? formatDayLabel(value, today) : formatTime(value, locale.uses24HourClock);
  const text = value ? formatValue() : `Choose a ${pickerProps.mode}`;

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS picker reports only changes, so the value that it opens on could not be chosen otherwise.
    if (!isOpen && Platform.OS === 'ios') onChange(pickerValue);
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={boxStyle}
      >
        <AppText color={value ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={22} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          label={label}
          value={pickerValue}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isClearable && value ? (
        <Button
          variant="text"
          label={`Clear the ${pickerProps.mode}`}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 12 },
  clear: { alignSelf: 'flex-start' },
});
