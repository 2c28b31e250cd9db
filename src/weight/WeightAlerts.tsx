export function WeightAlerts(_props: { cat: import('../cats/cat').Cat }) {
  return null;
}
