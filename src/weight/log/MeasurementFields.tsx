import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/fieldProps';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { toOptions } from '../../components/SegmentedControl';
import type { WeightUnit } from '../../utils/units';
import { toWeightText } from '../weightText';
import type { WeightFormValues } from './weightForm';

const METHOD_OPTIONS = toOptions(['scale', 'holding'], {
  scale: 'Cat on the scale',
  holding: 'Holding the cat',
});
const STEPS: Record<WeightUnit, number> = { kg: 0.05, lb: 0.1 };

type Props = Pick<FieldProps<WeightFormValues>, 'control'> & {
  unit: WeightUnit;
  catName: string;
  previousKg: number | null;
  /** The cat's weight according to the fields, if they are valid. */
  weightKg: number | undefined;
  autoFocus: boolean;
};

export function MeasurementFields({ control, unit, catName, previousKg, weightKg, autoFocus }: Props) {
  const method = useWatch({ control, name: 'method' });
  return (
    <>
      <ChoiceField
        control={control}
        name="method"
        label="Weighing method"
        isLabelHidden
        options={METHOD_OPTIONS}
      />
      {method === 'scale' && (
        <StepperField
          control={control}
          name="weight"
          label="Weight"
          unit={unit}
          step={STEPS[unit]}
          placeholder={toWeightText(previousKg ?? 0, unit)}
          autoFocus={autoFocus}
        />
      )}
      {method === 'scale' && unit === 'lb' && (
        <TextField control={control} name="ounces" label="Ounces (optional)" inputMode="decimal" />
      )}
      {method === 'holding' && (
        <>
          <TextField
            control={control}
            name="combinedWeight"
            label={`You with ${catName}`}
            unit={unit}
            inputMode="decimal"
            autoFocus
          />
          <TextField
            control={control}
            name="ownerWeight"
            label="You alone"
            unit={unit}
            inputMode="decimal"
            hint={`Only ${catName}’s weight is saved, never yours.`}
          />
          {weightKg !== undefined && (
            <View accessible aria-live="polite">
              <AppText isCentered isNumeric variant="title">
                {toWeightText(weightKg, unit)} {unit}
              </AppText>
            </View>
          )}
        </>
      )}
    </>
  );
}
