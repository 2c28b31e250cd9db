import { sliceByDate } from '../../charts/series';
import { formatFullDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/text';
import type { WeightUnit } from '../../utils/units';
import { detectRapidLoss } from '../../weight/alerts';
import { buildWeightChartGeometry } from '../../weight/chart/geometry';
import { listChartMarkers } from '../../weight/chart/markers';
import { estimateTrend } from '../../weight/trend';
import type { ReportData } from '../reportData';
import { markup, type Markup } from './markup';
import { CHART_FONT_SCALE } from './svg';
import { renderWeightChart, renderWeightLegend } from './weightChart';
import {
  buildWeightFigures,
  describeRapidLoss,
  formatClinicalWeight,
  type WeightFigure,
} from './weightFigures';

const CAUTION_HEIGHT = 36;

function renderFigure({ label, value, suffix, detail }: WeightFigure): Markup {
  return markup`<div>
    <p class="muted">${label}</p>
    <strong class="figure${value === null && ' unknown'}">${value ?? 'Not known'} <small>${suffix}</small></strong>
    <p class="fine">${detail}</p>
  </div>`;
}

function describeMissingChart({ latestReading }: ReportData, readingCount: number, unit: WeightUnit): string {
  if (readingCount > 0) return 'A trend needs weigh-ins on at least two days.';
  const { weightKg, date } = latestReading;
  return `No weigh-ins in this period. The latest is ${formatClinicalWeight(weightKg, unit)} on ${formatFullDate(date)}.`;
}

/** The chart and a rapid-loss caution share `chartSize`. */
export function renderWeightSection(
  data: ReportData,
  unit: WeightUnit,
  chartSize: { width: number; height: number },
): Markup {
  const { cat, period, readings, goalChanges } = data;
  const periodReadings = sliceByDate(readings, period);
  const trend = estimateTrend(readings);
  const figures = buildWeightFigures(periodReadings, trend, unit);
  const rapidLoss = periodReadings.length > 0 ? detectRapidLoss(readings, trend) : null;
  const geometry = buildWeightChartGeometry({
    ...period,
    readings,
    unit,
    trendPoints: trend.points,
    targetWeightKg: cat.targetWeightKg,
    markers: listChartMarkers(cat, goalChanges),
    width: chartSize.width,
    height: chartSize.height - (rapidLoss ? CAUTION_HEIGHT : 0),
    fontScale: CHART_FONT_SCALE,
  });
  const chart = geometry
    ? markup`<div class="chart">${renderWeightChart(geometry)}</div>`
    : markup`<p class="chart empty">${describeMissingChart(data, periodReadings.length, unit)}</p>`;

  return markup`<section class="weight${geometry && ' charted'}">
    <div class="spread">
      <h2>Weight <span class="fine">${geometry && `· weighed at home on ${formatCount(periodReadings.length, 'day')}`}</span></h2>
      ${geometry && renderWeightLegend(geometry, unit)}
    </div>
    <div class="figures">${figures.map(renderFigure)}</div>
    ${rapidLoss && markup`<p class="caution"><strong>Caution: rapid loss.</strong> ${describeRapidLoss(rapidLoss)}</p>`}
    ${chart}
  </section>`;
}
