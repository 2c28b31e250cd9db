import { z } from 'zod';

import type { Preference } from '../../preferences/preferences';
import type { DriftDismissal } from './noticeRules';

/** The latest dismissal of each cat, by catId. */
export const DISMISSED_DRIFTS: Preference<Record<string, DriftDismissal>> = {
  key: 'dismissedDrifts',
  schema: z.record(z.object({ direction: z.enum(['gain', 'loss']), date: z.string() })),
  defaultValue: {},
};
