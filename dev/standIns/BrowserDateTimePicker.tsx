import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      autoFocus
      aria-label={`${label} picker`}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ fontSize: 16, padding: 12 }}
    />
  );
}
