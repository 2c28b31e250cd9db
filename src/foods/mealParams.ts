/** The route parameters of the meal that is being logged. The food screens pass them on to the amount step. */
export type MealParams = { catId?: string; date?: string };

export function getAmountHref(foodId: string, { catId, date }: MealParams) {
  return { pathname: '/meal-amount', params: { foodId, catId, date } };
}
