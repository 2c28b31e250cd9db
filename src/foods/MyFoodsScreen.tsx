export function MyFoodsScreen() {
  return null;
}
