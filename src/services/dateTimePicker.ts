import type { LocalDate, LocalTime } from '../utils/localDate';

/** The picker is open for as long as it is mounted. */
export type DateTimePickerProps = {
  label: string;
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange(value: LocalDate | LocalTime): void;
  onClose(): void;
};
