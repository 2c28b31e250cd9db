export type Coat = { fur: string; stripe: string; bib: string };

/** Coats keep their colours in both schemes; each is a mid-tone that shows on either backdrop. */
export const COATS = {
  ginger: { fur: '#F2A259', stripe: '#D5772C', bib: '#FFF1DD' },
  silver: { fur: '#A3AFB5', stripe: '#6F7D86', bib: '#F4F5F2' },
  brown: { fur: '#B08462', stripe: '#7C563B', bib: '#F5E4CE' },
} satisfies Record<string, Coat>;

export const FACE_COLORS = { ink: '#3A2A22', nose: '#DD6F66', innerEar: '#FBD0C0', highlight: '#FFFFFF' };

/** Objects keep their colours too: paper stays white and a bowl stays green in the dark scheme. */
export const OBJECT_COLORS = {
  green: '#3FA58F',
  deepGreen: '#217D6B',
  mint: '#B4E3D4',
  paper: '#FFFFFF',
  paperShade: '#DDE6E1',
  gold: '#F4C152',
  kibble: '#9A5F35',
};
