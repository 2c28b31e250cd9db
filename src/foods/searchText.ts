import type { Food, FoodType } from './food';

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', ı: 'i' };

const TYPE_KEYWORDS: Record<FoodType, string> = { dry: 'dry', wet: 'wet', treat: 'treats' };

/**
 * Splits `text` into lowercase terms without accents. Apostrophes and slashes are removed, so that "hills cd"
 * matches "Hill's c/d", and "iz" becomes "is", so that both spellings of "sterilised" match.
 */
export function splitSearchTerms(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’`´ʼ/]/g, '')
    .replace(/[æœøßłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/iz/g, 'is')
    .split(/[\s,.()-]+/)
    .filter((term) => term !== '')
    .map((term) => (term === '&' ? 'and' : term));
}

/** Builds the `searchText` column. A space on each side of every term lets SQL detect term boundaries. */
export function buildSearchText({ brand, name, type }: Pick<Food, 'brand' | 'name' | 'type'>): string {
  return ` ${splitSearchTerms(`${brand ?? ''} ${name} ${TYPE_KEYWORDS[type]}`).join(' ')} `;
}
