export function FoodEditorScreen() {
  return null;
}
