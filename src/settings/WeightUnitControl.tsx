import { SegmentedControl, toOptions } from '../components/SegmentedControl';
import { useRunAction } from '../components/useRunAction';
import { useServices } from '../services/ServicesContext';
import { WEIGHT_UNITS } from '../utils/units';
import { useWeightUnit } from './useWeightUnit';
import { WEIGHT_UNIT } from './weightUnit';

const UNIT_OPTIONS = toOptions(WEIGHT_UNITS, { kg: 'kg', lb: 'lb' });

/** Sets the unit of the whole app. */
export function WeightUnitControl() {
  const { preferences } = useServices();
  const runAction = useRunAction();
  return (
    <SegmentedControl
      label="Weight unit"
      options={UNIT_OPTIONS}
      value={useWeightUnit()}
      onChange={(unit) => runAction(() => preferences.set(WEIGHT_UNIT, unit))}
    />
  );
}
