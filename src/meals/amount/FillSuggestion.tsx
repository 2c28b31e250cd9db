import { Notice } from '../../components/Notice';
import type { Food } from '../../foods/food';
import { isValidGrams, MIN_GRAMS } from '../meal';
import { formatGrams } from '../mealText';
import { MAX_TREAT_PERCENT } from '../treatShare';
import type { DayBudget } from './MealPreview';
import { calculateGramsToFill } from './portions';

type Props = { food: Food; budget: DayBudget; onUse(grams: number): void };

/** Says how much of `food` would fill the rest of the target. It never offers to fill a day with treats. */
export function FillSuggestion({ food, budget, onUse }: Props) {
  const grams = calculateGramsToFill(budget.kcalTarget - budget.otherMealsKcal, food.kcalPer100g);
  const targetName = budget.isToday ? 'today’s target' : 'that day’s target';
  if (grams < MIN_GRAMS) return <Notice tone="neutral">Other meals already fill {targetName}.</Notice>;

  const isTreat = food.type === 'treat';
  const action = { label: `Use ${formatGrams(grams)}`, onPress: () => onUse(grams) };
  return (
    <Notice actions={!isTreat && isValidGrams(grams) ? [action] : []}>
      {formatGrams(grams)} would fill the rest of {targetName}
      {isTreat ? `, but treats are best kept to ${MAX_TREAT_PERCENT}% of it.` : '.'}
    </Notice>
  );
}
