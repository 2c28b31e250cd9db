import { z } from 'zod';

import type { Preference } from '../preferences/preferences';

/** The dismissed warning by cat id. It does not name the figure, so a new weigh-in does not bring it back. */
export const DISMISSED_TARGET_WARNINGS: Preference<Record<string, string>> = {
  key: 'dismissedTargetWarnings',
  schema: z.record(z.string()),
  defaultValue: {},
};
