import type { LocalDate } from '../utils/localDate';
import type { Point } from './plot';
import type { DateWindow } from './timeAxis';

/** Binary search for the first match, where all matches follow all non-matches. Returns the length if none. */
export function findFirstIndex<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isMatch(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the `items` inside the window and up to `margin` more on each side. `items` is in date order. */
export function sliceByDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { from, to }: DateWindow,
  margin = 0,
): Item[] {
  const startIndex = findFirstIndex(items, ({ date }) => date >= from);
  const endIndex = findFirstIndex(items, ({ date }) => date > to);
  return items.slice(Math.max(0, startIndex - margin), endIndex + margin);
}

/** Keeps the newest of `entries` on each date, in date order. `entries` is newest first. */
export function keepNewestPerDate<Item extends { date: LocalDate }>(entries: readonly Item[]): Item[] {
  return entries.filter(({ date }, index) => date !== entries[index - 1]?.date).reverse();
}

/** Returns the index of the point that is horizontally nearest to `x`. `points` is in ascending x order. */
export function findNearestIndex(points: readonly Point[], x: number): number {
  const index = findFirstIndex(points, (point) => point.x >= x);
  const [before, after] = [points[index - 1], points[index]];
  if (!before) return index;
  return !after || x - before.x < after.x - x ? index - 1 : index;
}

function keepExtremes<Item extends Point>(column: Item[]): Item[] {
  const top = column.reduce((best, point) => (point.y < best.y ? point : best));
  const bottom = column.reduce((best, point) => (point.y > best.y ? point : best));
  const lastIndex = column.length - 1;
  return column.filter(
    (point, index) => index === 0 || index === lastIndex || point === top || point === bottom,
  );
}

/** M4 downsampling: keeps the first, last, highest and lowest point of each column of `columnWidth`. */
export function downsamplePoints<Item extends Point>(points: readonly Item[], columnWidth: number): Item[] {
  const columns = new Map<number, Item[]>();
  for (const point of points) {
    const columnIndex = Math.floor(point.x / columnWidth);
    const column = columns.get(columnIndex);
    if (column) column.push(point);
    else columns.set(columnIndex, [point]);
  }
  return [...columns.values()].flatMap(keepExtremes);
}
