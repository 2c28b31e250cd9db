import { usePreference } from '../preferences/usePreference';
import { useServices } from '../services/ServicesContext';
import type { WeightUnit } from '../utils/units';
import { resolveWeightUnit, WEIGHT_UNIT } from './weightUnit';

export function useWeightUnit(): WeightUnit {
  return resolveWeightUnit(usePreference(WEIGHT_UNIT), useServices().locale);
}
