export function CatSwitcherScreen() {
  return null;
}
