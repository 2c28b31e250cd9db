import { useCallback } from 'react';

import type { Reader } from '../database/statements';
import { useQuery, type QueryState } from '../database/useQuery';
import type { LocalDate } from '../utils/localDate';
import { loadDayLog, type DayLog } from './dayLog';

export function useDayLog(catId: string, date: LocalDate): QueryState<DayLog> {
  return useQuery(useCallback((reader: Reader) => loadDayLog(reader, catId, date), [catId, date]));
}
