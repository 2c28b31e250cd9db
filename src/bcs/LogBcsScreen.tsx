export function LogBcsScreen() {
  return null;
}
