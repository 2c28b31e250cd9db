import { shiftMonths, type LocalDate } from '../utils/localDate';
import type { CatProfile, LifeStage } from './cat';

const KITTEN_MONTH_COUNT = 12;
const SENIOR_AGE_MONTHS = 11 * 12;
const POST_NEUTER_MONTH_COUNT = 12;

/** Returns the first date on which the cat is no longer a kitten. */
export function getAdulthoodDate(birthDate: LocalDate): LocalDate {
  return shiftMonths(birthDate, KITTEN_MONTH_COUNT);
}

export function suggestLifeStage(
  { birthDate, neutered, neuterDate }: Pick<CatProfile, 'birthDate' | 'neutered' | 'neuterDate'>,
  today: LocalDate,
): LifeStage {
  if (today < getAdulthoodDate(birthDate)) return 'kitten';
  if (today >= shiftMonths(birthDate, SENIOR_AGE_MONTHS)) return 'senior';
  if (neutered && neuterDate !== null && today < shiftMonths(neuterDate, POST_NEUTER_MONTH_COUNT)) {
    return 'postNeuter';
  }
  return 'adult';
}
