const NARROW_CHARACTERS = ' .,:ijlrtf';
const WIDE_CHARACTERS = 'MWmw';
const WIDTHS_EM = { narrow: 0.36, regular: 0.63, wide: 0.9 };

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return WIDTHS_EM.narrow;
  return WIDE_CHARACTERS.includes(character) ? WIDTHS_EM.wide : WIDTHS_EM.regular;
}

/** Estimates the width of `text` in Figtree, because SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0) * fontSize;
}
