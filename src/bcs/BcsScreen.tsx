export function BcsScreen() {
  return null;
}
