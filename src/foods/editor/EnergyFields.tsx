import { useEffect } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { SegmentedControl, toOptions } from '../../components/SegmentedControl';
import { ENERGY_UNITS, type EnergyUnit } from '../energy';
import { SERVING_UNITS, type FoodInput } from '../food';
import { getEnergyUnitLabels, getServingUnit, type FoodFormValues } from './foodForm';

const SERVING_OPTIONS = toOptions(SERVING_UNITS, { can: 'Can', pouch: 'Pouch', tray: 'Tray', cup: 'Cup' });

type Props = {
  form: UseFormReturn<FoodFormValues, unknown, FoodInput>;
  values: FoodFormValues;
  autoFocus: boolean;
};

/** Sets "kcal/kg" on two lines, because four units on one line do not fit a 320 pt screen. */
function createUnitOption(value: EnergyUnit, unitLabel: string) {
  return {
    value,
    label: unitLabel.replace('/', '\nper '),
    accessibilityLabel: unitLabel.replace('/', ' per '),
  };
}

export function EnergyFields({ form, values, autoFocus }: Props) {
  const { control, setValue, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const { energyUnit, servingGrams } = values;
  const unitLabels = getEnergyUnitLabels(values);
  const servingUnit = getServingUnit(values);
  const isServingRequired = energyUnit === 'kcalPerServing';

  // react-hook-form revalidates only the edited field, but these fields determine each other's errors.
  useEffect(() => {
    if (isSubmitted) void trigger(['energy', 'servingGrams']);
  }, [energyUnit, servingGrams, servingUnit, isSubmitted, trigger]);

  return (
    <>
      <ChoiceField
        control={control}
        name="energyUnit"
        label="Unit on the label"
        options={ENERGY_UNITS.map((unit) => createUnitOption(unit, unitLabels[unit]))}
      />
      <TextField
        control={control}
        name="energy"
        label="Energy"
        unit={unitLabels[energyUnit]}
        hint="Look for “calorie content” or “metabolisable energy”."
        keyboardType="decimal-pad"
        autoFocus={autoFocus}
        selectTextOnFocus
      />
      <Field label="Serving">
        <SegmentedControl
          label="Serving"
          options={SERVING_OPTIONS}
          value={servingUnit}
          onChange={(unit) => setValue('servingUnit', unit, { shouldDirty: true })}
        />
      </Field>
      <TextField
        control={control}
        name="servingGrams"
        label={`Weight of one ${servingUnit}${isServingRequired ? '' : ' (optional)'}`}
        unit="g"
        hint={`Lets you log a quarter, half or whole ${servingUnit} in one tap.`}
        keyboardType="decimal-pad"
      />
    </>
  );
}
