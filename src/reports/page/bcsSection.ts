import { IDEAL_SCORE, MAX_SCORE, MIN_SCORE } from '../../bcs/score';
import { getScoreLabel } from '../../bcs/scoreDescriptions';
import {
  buildCirclesPath,
  buildSegmentsPath,
  createLinearScale,
  getLabelFontSize,
  getTimeAxisHeight,
} from '../../charts/plot';
import { downsamplePoints } from '../../charts/series';
import { buildTimeTicks, createTimeScale, type DateWindow } from '../../charts/timeAxis';
import { formatFullDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/text';
import type { ReportData, ReportScore } from '../reportData';
import { markup, type Markup } from './markup';
import { CHART_FONT_SCALE, CHART_STYLES, renderAxes, renderPath } from './svg';

const LISTED_SCORE_COUNT = 4;
const CHART_HEIGHT = 92;
const VALUE_AXIS_WIDTH = 32;
const PLOT_INSET = 6;
const COLUMN_WIDTH = 3;
const DOT_RADIUS = 2.75;
/** With less width than this for each score, the dots would merge, so only the line is drawn. */
const MIN_DOT_SPACING = 6;
const LABELLED_SCORES = [MIN_SCORE, IDEAL_SCORE, MAX_SCORE];

function renderScoreChart(scores: readonly ReportScore[], period: DateWindow, width: number): Markup {
  const fontSize = getLabelFontSize(CHART_FONT_SCALE);
  const plot = {
    left: VALUE_AXIS_WIDTH,
    top: PLOT_INSET,
    right: width,
    bottom: CHART_HEIGHT - getTimeAxisHeight(fontSize),
  };
  const getX = createTimeScale(period, [plot.left + PLOT_INSET, plot.right - PLOT_INSET]);
  const getY = createLinearScale([MIN_SCORE, MAX_SCORE], [plot.bottom, plot.top]);
  const points = downsamplePoints(
    scores.map(({ date, score }) => ({ x: getX(date), y: getY(score) })),
    COLUMN_WIDTH,
  );
  const hasDots = scores.length * MIN_DOT_SPACING <= plot.right - plot.left;
  const timeTicks = buildTimeTicks({ ...period, scale: getX, width, fontSize });
  const valueTicks = LABELLED_SCORES.map((score) => ({
    y: getY(score),
    label: score === IDEAL_SCORE ? 'Ideal' : String(score),
  }));
  const idealBandPath = `M${plot.left},${getY(IDEAL_SCORE + 0.5)}H${plot.right}V${getY(IDEAL_SCORE - 0.5)}H${plot.left}Z`;
  const linePath = buildSegmentsPath(points.slice(1).map((point, index) => [points[index]!, point]));

  return markup`<svg role="img" aria-label="Body condition chart" width="${width}" height="${CHART_HEIGHT}">
    ${renderAxes({ plot, timeTicks, valueTicks, fontSize })}
    ${renderPath(idealBandPath, CHART_STYLES.band)}
    ${renderPath(linePath, { ...CHART_STYLES.trend, strokeWidth: 1.5 })}
    ${hasDots && renderPath(buildCirclesPath(points, DOT_RADIUS), CHART_STYLES.hollowDots)}
  </svg>`;
}

/** Keeps the first score, for comparison, and the latest ones. */
function selectListedScores(scores: readonly ReportScore[]): readonly ReportScore[] {
  return scores.length <= LISTED_SCORE_COUNT ? scores : [scores[0]!, ...scores.slice(1 - LISTED_SCORE_COUNT)];
}

function describeScoreCount(count: number): string {
  const text = formatCount(count, 'score');
  return count <= LISTED_SCORE_COUNT ? text : `${text}; first and last ${LISTED_SCORE_COUNT - 1} listed`;
}

function renderHeadline({ score }: ReportScore): Markup {
  return markup`<p class="headline"><strong class="figure">BCS ${score}/${MAX_SCORE}</strong> <span>${getScoreLabel(score)}</span></p>`;
}

function renderListedScore({ date, score }: ReportScore): Markup {
  return markup`<div><strong>${score}/${MAX_SCORE}</strong> <p class="fine">${formatFullDate(date)}</p></div>`;
}

export function renderBcsSection({ scores, earlierScore, period }: ReportData, width: number): Markup {
  const latestScore = scores.at(-1);
  if (!latestScore) {
    return markup`<section>
      <h2>Body condition</h2>
      <strong class="figure unknown">No scores in this period</strong>
      ${earlierScore && markup`<p>The last one before it was BCS ${earlierScore.score}/${MAX_SCORE}, on ${formatFullDate(earlierScore.date)}.</p>`}
    </section>`;
  }
  return markup`<section>
    <div class="spread"><h2>Body condition</h2> <p class="fine">${describeScoreCount(scores.length)}</p></div>
    ${renderHeadline(latestScore)}
    ${renderScoreChart(scores, period, width)}
    <div class="scores">${selectListedScores(scores).map(renderListedScore)}</div>
  </section>`;
}
