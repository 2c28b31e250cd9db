/** "1 day", "2 days" or "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Counts Unicode code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return [...text].length;
}
