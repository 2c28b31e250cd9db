export function ReadOnlyBanner(_props: { cat: import('../cats/cat').Cat }) {
  return null;
}
