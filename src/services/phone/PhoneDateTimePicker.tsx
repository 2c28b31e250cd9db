import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../../theme/useColors';
import { toInstant, toLocalDate, toLocalTime } from '../../utils/localDate';
import type { DateTimePickerProps } from '../dateTimePicker';
import { useServices } from '../ServicesContext';

/** The date of a time value is arbitrary; this one has no daylight-saving transition. */
const TIME_REFERENCE_DATE = '2001-01-15';

function createNativeOptions({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  return {
    mode,
    value: mode === 'date' ? toInstant(value) : toInstant(TIME_REFERENCE_DATE, value),
    minimumDate: minimumDate ? toInstant(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toInstant(maximumDate, '23:59') : undefined,
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(mode === 'date' ? toLocalDate(instant) : toLocalTime(instant)),
  };
}

function InlinePicker(props: DateTimePickerProps) {
  const colors = useColors();
  return (
    <NativePicker
      {...createNativeOptions(props)}
      aria-label={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
    />
  );
}

/** Uses the imperative API because the component form reopens its dialog on each render. */
function DialogPicker(props: DateTimePickerProps) {
  const { locale } = useServices();
  const openDialog = useEffectEvent(() => {
    const options = createNativeOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: locale.uses24HourClock,
      onDismiss: props.onClose,
      onValueChange(event, instant) {
        options.onValueChange(event, instant);
        props.onClose();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const PhoneDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
