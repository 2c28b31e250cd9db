import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { closeScreen } from '../../components/closeScreen';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet, type SubmitResult } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { toOptions } from '../../components/SegmentedControl';
import { useServices } from '../../services/ServicesContext';
import { FOOD_TYPE_LABELS, FOOD_TYPES, type Food, type FoodInput } from '../food';
import { saveOwnerFood } from '../foodCommands';
import { useDeleteFood } from '../useDeleteFood';
import { EnergyFields } from './EnergyFields';
import {
  createDensityConfirmation,
  createFoodFormDefaults,
  describeEnergy,
  foodFormSchema,
} from './foodForm';

export const EDITOR_TITLES = {
  create: 'Custom food',
  scanned: 'Custom food',
  copy: 'Correct this food',
  edit: 'Edit food',
};

const TYPE_OPTIONS = toOptions(FOOD_TYPES, FOOD_TYPE_LABELS);

type Props = { onSaved(foodId: string): void } & (
  { mode: 'edit' | 'copy'; food: Food } | { mode: 'create' | 'scanned'; food: Partial<FoodInput> }
);

/** `food` supplies the initial values. Only the `edit` mode overwrites it. */
export function FoodEditor({ mode, food, onSaved }: Props) {
  const services = useServices();
  const deleteFood = useDeleteFood();
  const savedIdRef = useRef<string>(null);
  const form = useForm({
    defaultValues: createFoodFormDefaults(food),
    resolver: zodResolver(foodFormSchema),
  });
  const { control } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const energySummary = describeEnergy(values);
  const storedFood = mode === 'edit' ? food : null;

  async function saveFood(input: FoodInput): SubmitResult {
    const confirmation = createDensityConfirmation(input, food);
    if (confirmation && !(await services.dialogs.confirm(confirmation))) return 'cancelled';
    const source = mode === 'scanned' ? 'scanned' : 'custom';
    savedIdRef.current = await saveOwnerFood(services, input, storedFood ?? { source });
  }

  const subtitles = {
    create: 'Copy the figures from the label',
    scanned: undefined,
    copy: `Saves your own copy of ${food.name}`,
    edit: 'Meals already logged keep their calories',
  };
  const energyFields = <EnergyFields form={form} values={values} autoFocus={mode === 'copy'} />;
  return (
    <FormSheet
      title={EDITOR_TITLES[mode]}
      subtitle={subtitles[mode]}
      form={form}
      summary={
        energySummary && (
          <View accessible aria-live="polite">
            <AppText isCentered isNumeric variant="control" color="primary">
              {energySummary}
            </AppText>
          </View>
        )
      }
      onSave={saveFood}
      deleteAction={storedFood ? { label: 'Delete food', onDelete: () => deleteFood(storedFood) } : undefined}
      onDone={() => (savedIdRef.current === null ? closeScreen() : onSaved(savedIdRef.current))}
    >
      {mode === 'scanned' && (
        <Notice icon="barcode-outline" title={`No match for ${food.barcode}`}>
          Add it once from the label, and this barcode will find it from now on.
        </Notice>
      )}
      {mode === 'copy' && energyFields}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('brand')}
      />
      <TextField
        control={control}
        name="brand"
        label="Brand (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      {mode !== 'copy' && energyFields}
      <TextField control={control} name="barcode" label="Barcode (optional)" keyboardType="number-pad" />
    </FormSheet>
  );
}
