import { MAX_SCORE } from './score';

type ScoreDescription = { label: string; ribs: string; fromAbove: string; fromSide: string };

/** What an owner feels and sees at each score, written from the facts of the WSAVA 9-point scale. */
const SCORE_DESCRIPTIONS: Record<number, ScoreDescription> = {
  1: {
    label: 'Very thin',
    ribs: 'You can see them and feel no fat. The spine and hips are sharp.',
    fromAbove: 'The waist is extremely narrow.',
    fromSide: 'The belly is drawn right up toward the spine.',
  },
  2: {
    label: 'Thin',
    ribs: 'You can see them on a short coat, and the spine stands out.',
    fromAbove: 'The waist pinches in deeply.',
    fromSide: 'The belly rises steeply behind the ribs.',
  },
  3: {
    label: 'Underweight',
    ribs: 'The lightest touch finds them, and the spine stands out.',
    fromAbove: 'The waist is obvious at a glance.',
    fromSide: 'The belly tucks up and carries almost no fat.',
  },
  4: {
    label: 'Lean',
    ribs: 'You feel them with barely any padding on top.',
    fromAbove: 'The waist curves in noticeably.',
    fromSide: 'The belly tucks up a little, with no fat pad.',
  },
  5: {
    label: 'Ideal',
    ribs: 'You feel them under a thin, even layer of fat.',
    fromAbove: 'You can see a gentle waist behind the ribs.',
    fromSide: 'The belly is trim, with only a tiny fat pad.',
  },
  6: {
    label: 'Slightly overweight',
    ribs: 'You still feel them, under a little extra padding.',
    fromAbove: 'The waist is faint.',
    fromSide: 'The belly no longer tucks up, and you can find a fat pad.',
  },
  7: {
    label: 'Overweight',
    ribs: 'They are hard to feel without pressing.',
    fromAbove: 'You can barely make out a waist.',
    fromSide: 'The belly is rounded, with a moderate fat pad.',
  },
  8: {
    label: 'Obese',
    ribs: 'You can’t feel them, and fat covers the lower back.',
    fromAbove: 'There is no waist.',
    fromSide: 'The belly is rounded, with a large fat pad.',
  },
  9: {
    label: 'Very obese',
    ribs: 'They are buried. The back, face and legs carry fat too.',
    fromAbove: 'The sides bulge where the waist would be.',
    fromSide: 'The belly is stretched and hangs low.',
  },
};

export function getScoreDescription(score: number): ScoreDescription {
  const description = SCORE_DESCRIPTIONS[score];
  if (!description) throw new RangeError(`score must be an integer from 1 to 9, received ${score}.`);
  return description;
}

/** Returns the class of `score`, such as "Slightly overweight". */
export function getScoreLabel(score: number): string {
  return getScoreDescription(score).label;
}

/** "6 of 9" */
export function formatScore(score: number): string {
  return `${score} of ${MAX_SCORE}`;
}

/** "6 of 9, Slightly overweight" */
export function describeScore(score: number): string {
  return `${formatScore(score)}, ${getScoreLabel(score)}`;
}
