import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Cat } from '../cats/cat';
import { Notice } from '../components/Notice';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useWeightUnit } from '../settings/useWeightUnit';
import { formatWeight } from '../utils/units';
import type { BcsEntry } from './bcsEntry';
import { suggestTargetWeightKg } from './idealWeight';

/** Offers the ideal weight estimated from `entry` as a target, unless it is the target already. */
export function IdealWeightOffer({ cat, entry: { date, score } }: { cat: Cat; entry: BcsEntry }) {
  const unit = useWeightUnit();
  const state = useQuery(
    useCallback(
      (reader: Reader) => suggestTargetWeightKg(reader, cat, { date, score }, unit),
      [cat, date, score, unit],
    ),
  );
  if (state.status !== 'ready' || state.data === null) return null;

  const params = { catId: cat.id, suggestedTargetKg: state.data };
  const suggestedTarget = formatWeight(state.data, unit);
  const currentTarget = cat.targetWeightKg === null ? null : formatWeight(cat.targetWeightKg, unit);
  if (suggestedTarget === currentTarget) return null;

  return (
    <Notice
      isInset
      title={`Ideal weight: about ${suggestedTarget}`}
      actions={[
        { label: 'Use as target', onPress: () => router.navigate({ pathname: '/cat-editor', params }) },
      ]}
    >
      {`This is an estimate from a score of ${score}, to discuss with your vet.`}
      {currentTarget && ` ${cat.name}’s target is now ${currentTarget}.`}
    </Notice>
  );
}
