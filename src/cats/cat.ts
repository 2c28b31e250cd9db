import type { LocalDate } from '../utils/localDate';

export const SEXES = ['female', 'male'] as const;
export const LIFE_STAGES = ['kitten', 'adult', 'postNeuter', 'senior'] as const;
export const GOALS = ['maintain', 'lose', 'gain'] as const;
export const MAX_NAME_LENGTH = 30;
export const MIN_KCAL_OVERRIDE = 20;
export const MAX_KCAL_OVERRIDE = 2000;

export type Sex = (typeof SEXES)[number];
export type LifeStage = (typeof LIFE_STAGES)[number];
export type Goal = (typeof GOALS)[number];

/** The fields that the owner edits. */
export type CatProfile = {
  name: string;
  sex: Sex;
  birthDate: LocalDate;
  neutered: boolean;
  neuterDate: LocalDate | null;
  lifeStage: LifeStage;
  lifeStageManual: boolean;
  goal: Goal;
  targetWeightKg: number | null;
  kcalOverride: number | null;
};

export type Cat = CatProfile & {
  id: string;
  photoFile: string | null;
  createdAt: string;
  archived: boolean;
};
