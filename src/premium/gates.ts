import type { Cat } from '../cats/cat';
import type { Preferences } from '../preferences/preferences';
import { RuleError } from '../utils/errors';
import { ENTITLEMENT, FREE_REPORT_USED } from './entitlement';

export const GATED_FEATURES = ['addCat', 'scanner', 'bcsPhotos', 'report'] as const;
export type GatedFeature = (typeof GATED_FEATURES)[number];

const REFUSAL_MESSAGES: Record<GatedFeature, string> = {
  addCat: 'A second cat needs Premium.',
  scanner: 'Scanning barcodes needs Premium.',
  bcsPhotos: 'Body condition photos need Premium.',
  report: 'Your free report has been used. More reports need Premium.',
};

/** The free tier includes one cat and one report. */
export function hasFreeAllowance(feature: GatedFeature): boolean {
  return feature === 'addCat' || feature === 'report';
}

export function isFeatureAllowed(
  preferences: Preferences,
  cats: readonly Cat[],
  feature: GatedFeature,
): boolean {
  if (preferences.get(ENTITLEMENT).premium) return true;
  if (feature === 'addCat') return cats.every((cat) => cat.archived);
  return feature === 'report' && !preferences.get(FREE_REPORT_USED);
}

/** Without premium, only the first unarchived cat in `cats` (oldest profile first) is editable. */
export function isCatEditable(preferences: Preferences, cats: readonly Cat[], cat: Cat): boolean {
  if (cat.archived) return false;
  return preferences.get(ENTITLEMENT).premium || cats.find(({ archived }) => !archived)?.id === cat.id;
}

export function assertFeatureAllowed(
  preferences: Preferences,
  cats: readonly Cat[],
  feature: GatedFeature,
): void {
  if (isFeatureAllowed(preferences, cats, feature)) return;
  throw new RuleError(`Feature ${feature} requires the premium entitlement.`, REFUSAL_MESSAGES[feature]);
}

export function describeReadOnlyCat(cat: Cat): string {
  return cat.archived
    ? `${cat.name} is archived. Unarchive ${cat.name} to make changes.`
    : `${cat.name} is read-only without Premium. Nothing has been deleted.`;
}

export function assertCatEditable(preferences: Preferences, cats: readonly Cat[], cat: Cat): void {
  if (isCatEditable(preferences, cats, cat)) return;
  throw new RuleError(`Cat ${cat.id} is read-only.`, describeReadOnlyCat(cat));
}
