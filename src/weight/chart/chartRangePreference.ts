import { z } from 'zod';

import type { Preference } from '../../preferences/preferences';
import { CHART_RANGES, type ChartRange } from './ranges';

/** Null until the owner chooses a range. */
export const CHART_RANGE: Preference<ChartRange | null> = {
  key: 'chartRange',
  schema: z.enum(CHART_RANGES).nullable(),
  defaultValue: null,
};
