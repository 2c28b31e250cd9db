import { countDaysBetween, countMonthsBetween, type LocalDate } from '../utils/localDate';
import { formatCount } from '../utils/text';
import type { Goal, LifeStage, Sex } from './cat';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' };

export const GOAL_LABELS: Record<Goal, string> = { maintain: 'Maintain', lose: 'Lose', gain: 'Gain' };

export const LIFE_STAGE_LABELS: Record<LifeStage, string> = {
  kitten: 'Kitten',
  adult: 'Adult',
  postNeuter: 'Post-neuter',
  senior: 'Senior',
};

/** "6 weeks", "14 months" or "5 years". */
export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const monthCount = countMonthsBetween(birthDate, today);
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), 'year');
  if (monthCount >= 3) return formatCount(monthCount, 'month');
  return formatCount(Math.floor(countDaysBetween(birthDate, today) / 7), 'week');
}
