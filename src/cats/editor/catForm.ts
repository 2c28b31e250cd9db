import { z } from 'zod';

import { calculateCalorieTarget } from '../../calories/calorieTarget';
import { photoSchema, toPhotoValue } from '../../files/photos';
import { formatFullDate } from '../../utils/dateFormat';
import { parseDecimal, parseDecimalOrZero } from '../../utils/decimal';
import { rejectField } from '../../utils/formSchemas';
import { shiftMonths, type LocalDate } from '../../utils/localDate';
import { countCharacters } from '../../utils/text';
import type { WeightUnit } from '../../utils/units';
import {
  describeWeightRange,
  formatPreciseWeight,
  parseWeightFields,
  parseWeightKg,
  toWeightText,
} from '../../weight/weightText';
import {
  GOALS,
  LIFE_STAGES,
  MAX_KCAL_OVERRIDE,
  MAX_NAME_LENGTH,
  MIN_KCAL_OVERRIDE,
  SEXES,
  type Cat,
} from '../cat';
import type { CatInput } from '../catCommands';
import { suggestLifeStage } from '../lifeStage';
import { isPlanEdited, isTargetReached } from '../targetWeight';

const MAX_AGE_YEARS = 35;

const catFields = z.object({
  photo: photoSchema,
  name: z.string(),
  sex: z.enum(SEXES).nullable(),
  birthMode: z.enum(['age', 'date']),
  birthDate: z.string().nullable(),
  ageYears: z.string(),
  ageMonths: z.string(),
  neuterStatus: z.enum(['neutered', 'intact']).nullable(),
  neuterDate: z.string().nullable(),
  weight: z.string(),
  ounces: z.string(),
  lifeStage: z.enum(['automatic', ...LIFE_STAGES]),
  goal: z.enum(GOALS),
  targetWeight: z.string(),
  kcalOverride: z.string(),
});

export type CatFormValues = z.infer<typeof catFields>;
export type StoredCat = { cat: Cat; weightKg: number; firstWeightDate: LocalDate | null };
export type CatFormOptions = { unit: WeightUnit; today: LocalDate; stored: StoredCat | null };

type FieldErrors = Partial<Record<keyof CatFormValues, string>>;

function parseAgeMonths({ ageYears, ageMonths }: CatFormValues): number | null {
  const years = parseDecimalOrZero(ageYears);
  const months = parseDecimalOrZero(ageMonths);
  if (years === null || months === null) return null;
  const monthCount = Math.round(years * 12 + months);
  return monthCount >= 1 && monthCount <= MAX_AGE_YEARS * 12 ? monthCount : null;
}

function parseBirthDate(values: CatFormValues, today: LocalDate): LocalDate | null {
  if (values.birthMode === 'date') return values.birthDate;
  const monthCount = parseAgeMonths(values);
  return monthCount === null ? null : shiftMonths(today, -monthCount);
}

function parseKcalOverride(text: string): number | null {
  const kcal = parseDecimal(text);
  return kcal !== null && Number.isInteger(kcal) && kcal >= MIN_KCAL_OVERRIDE && kcal <= MAX_KCAL_OVERRIDE
    ? kcal
    : null;
}

/** Parses whatever is valid so far; each other value is null. The live preview and the validation share it. */
export function parseCatDraft(values: CatFormValues, { unit, today, stored }: CatFormOptions) {
  const birthDate = parseBirthDate(values, today);
  const neutered = values.neuterStatus === 'neutered';
  const neuterDate = neutered ? values.neuterDate : null;
  const suggestedLifeStage =
    birthDate === null ? null : suggestLifeStage({ birthDate, neutered, neuterDate }, today);
  return {
    name: values.name.trim(),
    sex: values.sex,
    birthDate,
    neutered,
    neuterDate,
    suggestedLifeStage,
    lifeStage: values.lifeStage === 'automatic' ? suggestedLifeStage : values.lifeStage,
    lifeStageManual: values.lifeStage !== 'automatic',
    goal: values.goal,
    weightKg: parseWeightFields(values, unit, stored?.weightKg).weightKg,
    targetWeightKg: parseWeightKg(values.targetWeight, unit, stored?.cat.targetWeightKg),
    kcalOverride: parseKcalOverride(values.kcalOverride),
  };
}

export type CatDraft = ReturnType<typeof parseCatDraft>;

/** Returns null until `draft` has the values that the target depends on. */
export function calculateDraftTarget(draft: CatDraft): number | null {
  const { weightKg, lifeStage } = draft;
  if (weightKg === null || lifeStage === null || isKittenOnDiet(draft)) return null;
  return calculateCalorieTarget({ ...draft, weightKg, lifeStage }).kcalTarget;
}

function isKittenOnDiet({ lifeStage, goal }: CatDraft): boolean {
  return lifeStage === 'kitten' && goal === 'lose';
}

function validateBirthDate(
  { birthMode }: CatFormValues,
  { birthDate }: CatDraft,
  { today, stored }: CatFormOptions,
) {
  if (birthDate === null) {
    return birthMode === 'age'
      ? `Enter an age from 1 month to ${MAX_AGE_YEARS} years.`
      : 'Choose the birth date.';
  }
  if (birthDate === stored?.cat.birthDate) return undefined;
  if (birthDate > today || birthDate < shiftMonths(today, -12 * MAX_AGE_YEARS)) {
    return `Choose a date within the last ${MAX_AGE_YEARS} years.`;
  }
  if (stored?.firstWeightDate && birthDate > stored.firstWeightDate) {
    return `The birth date cannot be after the first weigh-in, ${formatFullDate(stored.firstWeightDate)}.`;
  }
  return undefined;
}

function validateNeuterDate({ neuterDate, birthDate }: CatDraft, today: LocalDate) {
  const isValid = neuterDate === null || (neuterDate <= today && neuterDate >= (birthDate ?? neuterDate));
  return isValid ? undefined : 'Choose a date between the birth date and today.';
}

function validateTargetWeight(values: CatFormValues, draft: CatDraft, { unit, stored }: CatFormOptions) {
  const { goal, targetWeightKg, weightKg } = draft;
  if (targetWeightKg === null) {
    return values.targetWeight.trim() === '' ? undefined : describeWeightRange(unit);
  }
  if (!isPlanEdited(draft, stored?.cat) || weightKg === null || !isTargetReached(draft, weightKg)) {
    return undefined;
  }
  return `To ${goal} weight, enter a target ${goal === 'lose' ? 'below' : 'above'} the current ${formatPreciseWeight(weightKg, unit)}.`;
}

function validateDraft(values: CatFormValues, draft: CatDraft, options: CatFormOptions): FieldErrors {
  const errors: FieldErrors = {
    [values.birthMode === 'age' ? 'ageYears' : 'birthDate']: validateBirthDate(values, draft, options),
    neuterDate: validateNeuterDate(draft, options.today),
    targetWeight: validateTargetWeight(values, draft, options),
  };
  if (draft.name === '' || countCharacters(draft.name) > MAX_NAME_LENGTH) {
    errors.name = `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`;
  }
  if (draft.sex === null) errors.sex = 'Choose female or male.';
  if (values.neuterStatus === null) errors.neuterStatus = 'Choose one. It changes the calorie target.';
  const weightError = parseWeightFields(values, options.unit, options.stored?.weightKg).error;
  if (weightError) errors[weightError.field] = weightError.message;
  if (draft.lifeStage === 'postNeuter' && !draft.neutered) {
    errors.lifeStage = 'Post-neuter is only for a neutered cat.';
  }
  if (isKittenOnDiet(draft)) errors.goal = 'Choose Maintain or Gain for a kitten.';
  if (draft.kcalOverride === null && values.kcalOverride.trim() !== '') {
    errors.kcalOverride = `Enter a whole number from ${MIN_KCAL_OVERRIDE} to ${MAX_KCAL_OVERRIDE} kcal.`;
  }
  return errors;
}

export function createCatFormSchema(options: CatFormOptions) {
  return catFields.transform((values, context): CatInput => {
    const draft = parseCatDraft(values, options);
    for (const [field, message] of Object.entries(validateDraft(values, draft, options))) {
      if (message) rejectField(context, field, message);
    }
    const { sex, birthDate, lifeStage, weightKg, suggestedLifeStage, ...otherFields } = draft;
    if (sex === null || birthDate === null || lifeStage === null || weightKg === null) return z.NEVER;
    return { profile: { ...otherFields, sex, birthDate, lifeStage }, weightKg, photo: values.photo };
  });
}

const NEW_CAT_VALUES: CatFormValues = {
  photo: null,
  name: '',
  sex: null,
  birthMode: 'age',
  birthDate: null,
  ageYears: '',
  ageMonths: '',
  neuterStatus: null,
  neuterDate: null,
  weight: '',
  ounces: '',
  lifeStage: 'automatic',
  goal: 'maintain',
  targetWeight: '',
  kcalOverride: '',
};

export function createCatFormDefaults({ unit, stored }: CatFormOptions): CatFormValues {
  if (!stored) return NEW_CAT_VALUES;
  const { cat, weightKg } = stored;
  return {
    ...NEW_CAT_VALUES,
    photo: toPhotoValue(cat.photoFile),
    name: cat.name,
    sex: cat.sex,
    birthMode: 'date',
    birthDate: cat.birthDate,
    neuterStatus: cat.neutered ? 'neutered' : 'intact',
    neuterDate: cat.neuterDate,
    weight: toWeightText(weightKg, unit),
    lifeStage: cat.lifeStageManual ? cat.lifeStage : 'automatic',
    goal: cat.goal,
    targetWeight: toWeightText(cat.targetWeightKg, unit),
    kcalOverride: String(cat.kcalOverride ?? ''),
  };
}
