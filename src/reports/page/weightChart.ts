import { LIGHT_COLORS } from '../../theme/tokens';
import type { WeightUnit } from '../../utils/units';
import type { WeightChartGeometry } from '../../weight/chart/geometry';
import { listLegendItems, SWATCH_SIZE } from '../../weight/chart/legendItems';
import { markup, type Markup } from './markup';
import { CHART_STYLES, renderAxes, renderPath, renderText } from './svg';

/** Keeps grid and marker lines out of the letters. */
const LABEL_OUTLINE = {
  stroke: LIGHT_COLORS.surface,
  strokeWidth: 4,
  strokeLinejoin: 'round',
  paintOrder: 'stroke',
};

function renderTarget({ target, plot, fontSize }: WeightChartGeometry): Markup | null {
  if (!target) return null;
  const labelStyle = { ...LABEL_OUTLINE, fontSize, fontWeight: 600, fill: LIGHT_COLORS.accent };
  return markup`${renderPath(`M${plot.left},${target.y}H${plot.right}`, CHART_STYLES.target)}
    ${renderText({ ...target.labelPosition, label: target.label, anchor: 'start' }, labelStyle)}`;
}

/** Draws the geometry of the app's chart. Each kind of mark differs in shape, so none depends on colour. */
export function renderWeightChart(geometry: WeightChartGeometry): Markup {
  const { width, height, fontSize, isDense } = geometry;
  const dots = renderPath(geometry.readingsPath, isDense ? CHART_STYLES.denseDots : CHART_STYLES.hollowDots);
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

export function renderWeightLegend(geometry: WeightChartGeometry, unit: WeightUnit): Markup {
  const { width, height } = SWATCH_SIZE;
  const items = listLegendItems(geometry, CHART_STYLES, `Weigh-in (${unit})`).map(
    ({ label, swatch: { d, ...attributes } }) =>
      markup`<span><svg width="${width}" height="${height}" aria-hidden="true">${renderPath(d, attributes)}</svg>${label}</span>`,
  );
  return markup`<div class="legend fine fixed">${items}</div>`;
}
