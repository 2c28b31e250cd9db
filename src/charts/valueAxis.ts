import { listMultiples, type Interval } from './plot';

export type ValueTick = { y: number; label: string };

const ROUND_FACTORS = [1, 2, 5];
const MAX_INTERVAL_COUNT = 7;
const MIN_SPACING_EM = 1.3;

function roundStepUp(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= step) ?? 10);
}

type RoundValueInput = { domain: Interval; height: number; fontSize: number; minStep: number };

/** Lists the values in `domain` at a step of 1, 2 or 5 times a power of ten whose labels fit `height`. */
export function listRoundValues({
  domain: [min, max],
  height,
  fontSize,
  minStep,
}: RoundValueInput): number[] {
  const intervalCount = Math.min(MAX_INTERVAL_COUNT, height / (fontSize * MIN_SPACING_EM));
  return listMultiples(roundStepUp(Math.max(minStep, (max - min) / intervalCount)), min, max);
}
