import { FOOD_TYPES, type Food, type FoodType } from './food';

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', ı: 'i' };

const TYPE_KEYWORDS: Record<FoodType, string> = { dry: 'dry', wet: 'wet', treat: 'treats' };

/** Other words for each type. They are not stored, because a substring of one must not match the whole type. */
const TYPE_SYNONYMS: Record<FoodType, string[]> = {
  dry: ['kibbles', 'biscuits'],
  wet: ['canned', 'cans', 'tinned', 'tins', 'pouches', 'sachets', 'trays'],
  treat: ['snacks'],
};
const MIN_SYNONYM_PREFIX_LENGTH = 3;

const STOP_WORDS = ['and', 'cats', 'foods'];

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
    .replace(/&/g, ' and ')
    .split(/[\s,.()-]+/)
    .filter((term) => term !== '');
}

/** Omits stop words and their prefixes, which occur while typing. If no other term exists, keeps the first. */
export function listRequiredTerms(terms: readonly string[]): string[] {
  const requiredTerms = terms.filter((term) => !STOP_WORDS.some((word) => word.startsWith(term)));
  return requiredTerms.length > 0 ? requiredTerms : terms.slice(0, 1);
}

/** Returns the type that has a synonym starting with `term`, such as `dry` for "kibble". */
export function findTypeBySynonym(term: string): FoodType | null {
  if (term.length < MIN_SYNONYM_PREFIX_LENGTH) return null;
  return FOOD_TYPES.find((type) => TYPE_SYNONYMS[type].some((word) => word.startsWith(term))) ?? null;
}

/** Builds the `searchText` column. A space on each side of every term lets SQL detect term boundaries. */
export function buildSearchText({ brand, name, type }: Pick<Food, 'brand' | 'name' | 'type'>): string {
  return ` ${splitSearchTerms(`${brand ?? ''} ${name} ${TYPE_KEYWORDS[type]}`).join(' ')} `;
}
