import { createLinearScale, type Box, type Point } from '../../charts/plot';
import { estimateTextWidth } from '../../charts/textWidth';

const LINE_GAP = 4;
const CLEARANCE = 5;
/** Further distances from the line, in order of preference, for a cat whose weigh-ins lie along it. */
const LABEL_OFFSETS_EM = [0, 0.75, 1.5];

type TargetLabelInput = {
  label: string;
  targetY: number;
  plot: Box;
  fontSize: number;
  dots: readonly Point[];
  trendLine: readonly Point[];
};

function spansBoxHeight(box: Box, firstY: number, secondY: number): boolean {
  return (
    Math.max(firstY, secondY) >= box.top - CLEARANCE && Math.min(firstY, secondY) <= box.bottom + CLEARANCE
  );
}

function crossesBox(box: Box, start: Point, end: Point): boolean {
  const left = Math.max(start.x, box.left - CLEARANCE);
  const right = Math.min(end.x, box.right + CLEARANCE);
  if (left > right) return false;
  const getY = createLinearScale([start.x, end.x], [start.y, end.y]);
  return spansBoxHeight(box, getY(left), getY(right));
}

function countOverlaps(box: Box, { dots, trendLine }: TargetLabelInput): number {
  const coveredDots = dots.filter((dot) => crossesBox(box, dot, dot));
  const coveredSegments = trendLine.filter((point, index) =>
    crossesBox(box, point, trendLine[index + 1] ?? point),
  );
  return coveredDots.length + coveredSegments.length;
}

/** Returns the first of `boxes` with the fewest overlaps. */
function findClearestBox(boxes: readonly Box[], input: TargetLabelInput): Box | undefined {
  const overlapCounts: number[] = [];
  for (const box of boxes) {
    const overlapCount = countOverlaps(box, input);
    if (overlapCount === 0) return box;
    overlapCounts.push(overlapCount);
  }
  return boxes[overlapCounts.indexOf(Math.min(...overlapCounts))];
}

/** Returns the start of the label's baseline, at the position along the target line that covers the least data. */
export function placeTargetLabel(input: TargetLabelInput): Point {
  const { label, targetY, plot, fontSize } = input;
  const width = estimateTextWidth(label, fontSize);
  const tops = LABEL_OFFSETS_EM.flatMap((offsetEm) => {
    const gap = LINE_GAP + offsetEm * fontSize;
    return [targetY - gap - fontSize, targetY + gap];
  }).filter((top) => top >= plot.top && top + fontSize <= plot.bottom);
  const lefts = [plot.left + LINE_GAP, plot.right - width, (plot.left + plot.right - width) / 2];
  const candidates = tops.flatMap((top) =>
    lefts.map((left) => ({ left, top, right: left + width, bottom: top + fontSize })),
  );
  const box = findClearestBox(candidates, input);
  if (!box) return { x: plot.left, y: targetY };
  // A fifth of the font size lies below the baseline.
  return { x: box.left, y: box.bottom - fontSize / 5 };
}
