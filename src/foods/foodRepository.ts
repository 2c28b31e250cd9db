import type { Reader, Transaction } from '../database/statements';
import { listEquivalentBarcodes } from './barcode';
import type { Food } from './food';
import { buildSearchText, findTypeBySynonym, listRequiredTerms, splitSearchTerms } from './searchText';

type FoodRow = Omit<Food, 'isEstimate' | 'hidden'> & { isEstimate: number; hidden: number };

const SELECT_FOODS = `SELECT id, source, name, brand, type, kcalPer100g, barcode, isEstimate,
  servingGrams, servingUnit, hidden, updatedAt FROM foods`;
const OWNER_FOODS_FIRST = "source = 'builtin'";
const IS_REFERENCED = 'EXISTS (SELECT 1 FROM meals WHERE foodId = foods.id)';
// Unlike LIKE, instr has no wildcard characters.
const TEXT_CONTAINS = '(instr(searchText, ?) > 0)';
const UNSPACED_BRAND_CONTAINS = "instr(lower(replace(replace(brand, ' ', ''), '-', '')), ?) > 0";
const MATCHES_TERM = `(${TEXT_CONTAINS} OR ${UNSPACED_BRAND_CONTAINS} OR type = ?)`;

const MAX_SEARCH_RESULT_COUNT = 60;
/** Keeps the statement for a long pasted text below SQLite's expression depth limit. */
const MAX_SEARCH_TERM_COUNT = 20;

async function selectFoods(reader: Reader, clauses: string, params: (string | null)[] = []): Promise<Food[]> {
  const rows = await reader.getAll<FoodRow>(`${SELECT_FOODS} ${clauses}`, params);
  return rows.map((row) => ({ ...row, isEstimate: row.isEstimate === 1, hidden: row.hidden === 1 }));
}

function toRow(food: Food) {
  return { ...food, searchText: buildSearchText(food) };
}

/** Also returns a hidden food. */
export async function getFood(reader: Reader, id: string): Promise<Food | null> {
  const [food] = await selectFoods(reader, 'WHERE id = ?', [id]);
  return food ?? null;
}

/**
 * Returns the visible foods that match every required term of `text`, or none for a blank `text`. The owner's
 * foods rank first. A term scores 2 as a whole word and 1 as a prefix, and the shorter name wins a tie.
 */
export async function searchFoods(reader: Reader, text: string): Promise<Food[]> {
  const terms = splitSearchTerms(text).slice(0, MAX_SEARCH_TERM_COUNT);
  if (terms.length === 0) return [];
  const requiredTerms = listRequiredTerms(terms);
  const scoredPatterns = terms.flatMap((term) => [` ${term}`, ` ${term} `]);
  return selectFoods(
    reader,
    `WHERE NOT hidden AND ${requiredTerms.map(() => MATCHES_TERM).join(' AND ')}
     ORDER BY ${OWNER_FOODS_FIRST}, ${scoredPatterns.map(() => TEXT_CONTAINS).join(' + ')} DESC,
       length(name), searchText
     LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
    [...requiredTerms.flatMap((term) => [term, term, findTypeBySynonym(term)]), ...scoredPatterns],
  );
}

/** Among several visible foods with the normalized `barcode`, returns the owner's newest. */
export async function findFoodByBarcode(reader: Reader, barcode: string): Promise<Food | null> {
  const barcodes = listEquivalentBarcodes(barcode);
  const [food] = await selectFoods(
    reader,
    `WHERE NOT hidden AND barcode IN (${barcodes.map(() => '?').join()})
     ORDER BY ${OWNER_FOODS_FIRST}, updatedAt DESC LIMIT 1`,
    barcodes,
  );
  return food ?? null;
}

export function listOwnerFoods(reader: Reader): Promise<Food[]> {
  return selectFoods(
    reader,
    "WHERE source IN ('custom', 'scanned') AND NOT hidden ORDER BY name COLLATE NOCASE, searchText",
  );
}

export function insertFoods(transaction: Transaction, foods: readonly Food[]): Promise<void> {
  return transaction.insertRows('foods', foods.map(toRow));
}

export function updateFood(transaction: Transaction, food: Food): Promise<void> {
  const { id, ...values } = toRow(food);
  return transaction.updateRow('foods', id, values);
}

/** Deletes the foods whose `column` equals `value`, except that it hides those that meals reference. */
export async function removeFoods(
  transaction: Transaction,
  column: 'id' | 'source',
  value: string,
): Promise<void> {
  await transaction.run(`DELETE FROM foods WHERE ${column} = ? AND NOT ${IS_REFERENCED}`, [value]);
  await transaction.run(`UPDATE foods SET hidden = 1 WHERE ${column} = ?`, [value]);
}

/** Replaces the built-in foods with `foods`. A row that meals reference is updated in place or stays hidden. */
export async function replaceBuiltinFoods(transaction: Transaction, foods: readonly Food[]): Promise<void> {
  await removeFoods(transaction, 'source', 'builtin');
  const remainingFoods = await selectFoods(transaction, "WHERE source = 'builtin'");
  const remainingIds = new Set(remainingFoods.map((food) => food.id));
  for (const food of foods) {
    if (remainingIds.has(food.id)) await updateFood(transaction, food);
  }
  await insertFoods(
    transaction,
    foods.filter((food) => !remainingIds.has(food.id)),
  );
}
