import type { Confirmation } from '../services/dialogs';
import type { WeightUnit } from '../utils/units';
import { createLargeChangeConfirmation } from '../weight/weightChange';
import { formatPreciseWeight } from '../weight/weightText';
import type { Cat } from './cat';
import type { CatInput } from './catCommands';
import { isPlanEdited, isTargetFarBelow } from './targetWeight';

export function createDeleteConfirmation({ name }: Cat): Confirmation {
  return {
    title: `Delete ${name}?`,
    message: `This removes all of ${name}’s weigh-ins, meals, scores, photos and reports. It cannot be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

/** Lists the questions to ask before saving `input` over the `stored` cat and weight. */
export function listSaveConfirmations(
  { profile, weightKg }: CatInput,
  stored: { cat: Cat; weightKg: number } | null,
  unit: WeightUnit,
): Confirmation[] {
  const confirmations: Confirmation[] = [];
  const largeChange =
    stored &&
    createLargeChangeConfirmation(
      profile,
      { weightKg: stored.weightKg, position: 'previous' },
      weightKg,
      unit,
    );
  if (largeChange) confirmations.push(largeChange);

  const { name, targetWeightKg } = profile;
  if (
    isPlanEdited(profile, stored?.cat) &&
    targetWeightKg !== null &&
    isTargetFarBelow(targetWeightKg, weightKg)
  ) {
    confirmations.push({
      title: `Set the target to ${formatPreciseWeight(targetWeightKg, unit)}?`,
      message: `That is under 70% of ${name}’s current weight. Vets usually plan a loss this large in stages.`,
      confirmLabel: 'Set target',
      cancelLabel: 'Go back',
    });
  }
  return confirmations;
}
