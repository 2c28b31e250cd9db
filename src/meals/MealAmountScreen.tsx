export function MealAmountScreen() {
  return null;
}
