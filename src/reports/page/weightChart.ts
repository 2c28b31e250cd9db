import { buildCirclesPath } from '../../charts/plot';
import { LIGHT_COLORS } from '../../theme/tokens';
import type { WeightUnit } from '../../utils/units';
import type { WeightChartGeometry } from '../../weight/chart/geometry';
import { markup, type Markup } from './markup';
import { CHART_STYLES, renderAxes, renderPath, renderText } from './svg';

const SWATCH_LINE_PATH = 'M1,5H17';
const SWATCH_BAND_PATH = 'M1,1H17V9H1Z';
const SWATCH_DOT_CENTERS = [{ x: 13, y: 5 }];
/** Keeps grid and marker lines out of the letters. */
const LABEL_OUTLINE = {
  stroke: LIGHT_COLORS.surface,
  strokeWidth: 4,
  strokeLinejoin: 'round',
  paintOrder: 'stroke',
};

function getDotStyle({ isDense }: WeightChartGeometry) {
  return isDense ? CHART_STYLES.denseDots : CHART_STYLES.hollowDots;
}

function renderTarget({ target, plot, fontSize }: WeightChartGeometry): Markup | null {
  if (!target) return null;
  const labelStyle = { ...LABEL_OUTLINE, fontSize, fontWeight: 600, fill: LIGHT_COLORS.accent };
  return markup`${renderPath(`M${plot.left},${target.y}H${plot.right}`, CHART_STYLES.target)}
    ${renderText({ ...target.labelPosition, label: target.label, anchor: 'start' }, labelStyle)}`;
}

/** Draws the geometry of the app's chart. Each kind of mark differs in shape, so none depends on colour. */
export function renderWeightChart(geometry: WeightChartGeometry): Markup {
  const { width, height, fontSize, isDense } = geometry;
  const dots = renderPath(geometry.readingsPath, getDotStyle(geometry));
  const markerLabels = geometry.markerLabels.map(({ labelX, label }) =>
    renderText(
      { x: labelX, y: fontSize, label, anchor: 'middle' },
      { fontSize, fill: LIGHT_COLORS.textMuted },
    ),
  );
  return markup`<svg role="img" aria-label="Weight chart" viewBox="0 0 ${width} ${height}">
    ${renderAxes(geometry)}
    ${renderPath(geometry.axisBreakPath, CHART_STYLES.axisBreak)}
    ${renderPath(geometry.markersPath, CHART_STYLES.marker)}
    ${markerLabels}
    ${renderPath(geometry.bandPath, CHART_STYLES.band)}
    ${renderTarget(geometry)}
    ${renderPath(geometry.gapPath, CHART_STYLES.gap)}
    ${isDense && dots}
    ${renderPath(geometry.trendPath, CHART_STYLES.trend)}
    ${!isDense && dots}
  </svg>`;
}

/** Names each kind of mark that `geometry` contains. The target line carries its own label. */
export function renderWeightLegend(geometry: WeightChartGeometry, unit: WeightUnit): Markup {
  const dotPath = buildCirclesPath(SWATCH_DOT_CENTERS, geometry.isDense ? 2 : 3.25);
  const items = [
    {
      label: `Weigh-in (${unit})`,
      path: geometry.readingsPath,
      swatch: renderPath(dotPath, getDotStyle(geometry)),
    },
    { label: 'Trend', path: geometry.trendPath, swatch: renderPath(SWATCH_LINE_PATH, CHART_STYLES.trend) },
    {
      label: 'Likely range',
      path: geometry.bandPath,
      swatch: renderPath(SWATCH_BAND_PATH, CHART_STYLES.band),
    },
    { label: 'Not weighed', path: geometry.gapPath, swatch: renderPath(SWATCH_LINE_PATH, CHART_STYLES.gap) },
  ];
  return markup`<div class="legend fine fixed">${items
    .filter(({ path }) => path !== '')
    .map(
      ({ label, swatch }) =>
        markup`<span><svg width="18" height="10" aria-hidden="true">${swatch}</svg>${label}</span>`,
    )}</div>`;
}
