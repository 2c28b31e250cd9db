import type { Cat, Goal } from '../../cats/cat';
import { GOAL_LABELS } from '../../cats/catLabels';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import type { ChartMarker } from './geometry';

/** Lists the neuter date and the goal changes in date order. */
export function listChartMarkers(
  { neutered, neuterDate }: Pick<Cat, 'neutered' | 'neuterDate'>,
  goalChanges: readonly { date: LocalDate; goal: Goal }[],
): ChartMarker[] {
  const markers = goalChanges.map(({ date, goal }) => ({ date, label: `Goal: ${GOAL_LABELS[goal]}` }));
  if (neutered && neuterDate !== null) markers.push({ date: neuterDate, label: 'Neutered' });
  return markers.sort((first, second) => countDaysBetween(second.date, first.date));
}
