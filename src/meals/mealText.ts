import { FOOD_TYPE_LABELS, type Food } from '../foods/food';
import { formatDayLabel } from '../utils/dateFormat';
import { roundToDigits } from '../utils/decimal';
import type { LocalDate } from '../utils/localDate';

/** "85 g" or "1.5 g". */
export function formatGrams(grams: number): string {
  return `${roundToDigits(grams, 2)} g`;
}

/** "80 kcal", or "0.4 kcal" for less than one. */
export function formatKcal(kcal: number): string {
  return `${roundToDigits(kcal, kcal < 1 ? 1 : 0)} kcal`;
}

export function describeMealDay(catName: string, date: LocalDate, today: LocalDate): string {
  return `For ${catName} · ${formatDayLabel(date, today)}`;
}

/** "Purina ONE · Dry". One name can exist in two types. */
export function describeBrandAndType({ brand, type }: Food): string {
  return [brand, FOOD_TYPE_LABELS[type]].filter(Boolean).join(' · ');
}

/** "Purina ONE · Dry · 360 kcal/100 g", with "(estimate)" unless the figure is from a label. */
export function describeFood(food: Food): string {
  return `${describeBrandAndType(food)} · ${food.kcalPer100g} kcal/100 g${food.isEstimate ? ' (estimate)' : ''}`;
}
