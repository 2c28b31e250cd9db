/** Returns a repeatable pseudo-random value from -1 to 1 for `index`. */
export function getNoise(index: number): number {
  const value = Math.sin(index * 12.9898 + 1) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}
