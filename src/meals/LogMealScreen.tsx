export function LogMealScreen() {
  return null;
}
