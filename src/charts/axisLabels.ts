import { clampValue } from './plot';
import { estimateTextWidth } from './textWidth';

/** A label for position `x`, centred on `labelX`. The two differ at the edges of the chart. */
export type AxisLabel = { x: number; labelX: number; label: string };

const MIN_LABEL_GAP = 10;

/** Centres `label` on `x`, or as near as fits between 0 and `width`. */
export function placeLabel(label: string, x: number, width: number, fontSize: number): AxisLabel {
  const halfWidth = estimateTextWidth(label, fontSize) / 2;
  return { x, label, labelX: clampValue(x, [halfWidth, width - halfWidth]) };
}

/** Keeps each label that clears all those kept before it, so earlier elements take precedence. */
export function dropCollidingLabels(labels: readonly AxisLabel[], fontSize: number): AxisLabel[] {
  const keptLabels: AxisLabel[] = [];
  for (const candidate of labels) {
    const isClear = keptLabels.every(
      (kept) =>
        Math.abs(kept.labelX - candidate.labelX) >=
        estimateTextWidth(kept.label + candidate.label, fontSize) / 2 + MIN_LABEL_GAP,
    );
    if (isClear) keptLabels.push(candidate);
  }
  return keptLabels;
}
