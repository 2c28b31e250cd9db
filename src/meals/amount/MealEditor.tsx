import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Cat } from '../../cats/cat';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { StepperField } from '../../components/form/StepperField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShowSnackbar } from '../../components/Snackbar';
import type { FoodType } from '../../foods/food';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { formatShortDate } from '../../utils/dateFormat';
import { toLocalTime } from '../../utils/localDate';
import { calculateKcal, sumKcal, type MealInput } from '../meal';
import { logMeal, updateMeal } from '../mealCommands';
import { parseMealDate } from '../mealDate';
import { describeMealDay } from '../mealText';
import { useDayLog } from '../useDayLog';
import { useDeleteMeal } from '../useDeleteMeal';
import { FillSuggestion } from './FillSuggestion';
import { FoodHeading } from './FoodHeading';
import type { MealDraft } from './mealDraft';
import { createMealFormSchema, gramsSchema, type MealFormValues } from './mealForm';
import { MealPreview } from './MealPreview';
import { listPortions } from './portions';

export const LOG_TITLE = 'How much?';
export const EDIT_TITLE = 'Edit meal';

const STEP_GRAMS: Record<FoodType, number> = { dry: 1, wet: 5, treat: 1 };

type Props = { cat: Cat; draft: MealDraft; dateParam?: string };

export function MealEditor({ cat, draft, dateParam }: Props) {
  const { food, meal } = draft;
  const services = useServices();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const deleteMeal = useDeleteMeal();
  const [defaultValues] = useState<MealFormValues>(() => ({
    grams: String(draft.grams ?? ''),
    date: meal?.date ?? parseMealDate(dateParam, today),
    time: meal?.time ?? toLocalTime(services.clock.now()),
  }));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createMealFormSchema(cat.birthDate, today, meal?.date)),
  });
  const { control } = form;
  const [gramsText, date] = useWatch({ control, name: ['grams', 'date'] });
  const grams = gramsSchema.safeParse(gramsText).data ?? null;
  const portions = listPortions(food);

  const dayState = useDayLog(cat.id, date);
  const budget =
    dayState.status === 'ready'
      ? {
          otherMealsKcal: sumKcal(dayState.data.meals.filter(({ id }) => id !== meal?.id)),
          kcalTarget: dayState.data.kcalTarget,
          isToday: date === today,
        }
      : null;

  function setGrams(nextGrams: number) {
    services.haptics.playSelection();
    form.setValue('grams', String(nextGrams), { shouldDirty: true, shouldValidate: true });
  }

  async function saveMeal(input: MealInput) {
    await (meal ? updateMeal(services, meal, input) : logMeal(services, cat.id, food.id, input));
    // Today stays on the date that it showed, where this meal does not appear.
    if (input.date !== defaultValues.date) {
      showSnackbar({ text: `Meal saved to ${formatShortDate(input.date, today)}` });
    }
  }

  return (
    <FormSheet
      title={meal ? EDIT_TITLE : LOG_TITLE}
      subtitle={describeMealDay(cat.name, date, today)}
      form={form}
      summary={<MealPreview kcal={calculateKcal(grams ?? 0, food.kcalPer100g)} budget={budget} />}
      onSave={saveMeal}
      deleteAction={meal ? { label: 'Delete meal', onDelete: () => deleteMeal(meal) } : undefined}
      onDone={() => router.dismissTo('/')}
    >
      <FoodHeading food={food} mealParams={meal ? null : { catId: cat.id, date: dateParam }} />
      <StepperField
        control={control}
        name="grams"
        label="Amount"
        unit="g"
        step={STEP_GRAMS[food.type]}
        autoFocus={draft.grams === null && portions.length === 0}
      />
      {portions.length > 0 && (
        <SegmentedControl label="Portion" options={portions} value={grams} onChange={setGrams} />
      )}
      {budget && <FillSuggestion food={food} budget={budget} onUse={setGrams} />}
      <DateTimeField control={control} name="time" label="Time" mode="time" />
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        mode="date"
        minimumDate={cat.birthDate}
        maximumDate={today}
      />
    </FormSheet>
  );
}
