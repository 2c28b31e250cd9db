import type { DateWindow } from '../charts/timeAxis';
import { formatFullDate, formatShortDate } from '../utils/dateFormat';

/** "Oct 10, 2026 – Jan 10, 2027", "Jan 3 – Jan 10, 2027" or, for one day, "Jan 10, 2027". */
export function formatPeriod({ from, to }: DateWindow): string {
  return from === to ? formatFullDate(to) : `${formatShortDate(from, to)} – ${formatFullDate(to)}`;
}
