import type { WeightEntry } from '../weightEntry';

/** `changeKg` is the difference from the previous entry, and null for the first. */
export type EntryRow = { key: string; entry: WeightEntry; changeKg: number | null };
/** `key` is the month, as `YYYY-MM`. */
type MonthSection = { key: string; data: EntryRow[] };

/** Groups `entries`, which are newest first, into the sections of a `SectionList`. */
export function groupByMonth(entries: readonly WeightEntry[]): MonthSection[] {
  const sections: MonthSection[] = [];
  entries.forEach((entry, index) => {
    const month = entry.date.slice(0, 7);
    const previous = entries[index + 1];
    const row = { key: entry.id, entry, changeKg: previous ? entry.weightKg - previous.weightKg : null };
    const section = sections.at(-1);
    if (section?.key === month) section.data.push(row);
    else sections.push({ key: month, data: [row] });
  });
  return sections;
}
