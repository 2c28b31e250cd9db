export function LatestBcsRow(_props: { cat: import('../cats/cat').Cat }) {
  return null;
}
