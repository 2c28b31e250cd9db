import { z } from 'zod';

import type { Preference } from '../preferences/preferences';
import type { DeviceLocale } from '../services/services';
import { WEIGHT_UNITS, type WeightUnit } from '../utils/units';

const POUND_REGION_CODES = ['US', 'PR', 'LR', 'MM'];

/** Null until the owner chooses a unit. */
export const WEIGHT_UNIT: Preference<WeightUnit | null> = {
  key: 'weightUnit',
  schema: z.enum(WEIGHT_UNITS).nullable(),
  defaultValue: null,
};

export function resolveWeightUnit(chosenUnit: WeightUnit | null, { regionCode }: DeviceLocale): WeightUnit {
  return chosenUnit ?? (POUND_REGION_CODES.includes(regionCode ?? '') ? 'lb' : 'kg');
}
