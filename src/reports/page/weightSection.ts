import { sliceByDate } from '../../charts/series';
import { formatFullDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/text';
import type { WeightUnit } from '../../utils/units';
import { buildWeightChartGeometry } from '../../weight/chart/geometry';
import { listChartMarkers } from '../../weight/chart/markers';
import type { ReportData } from '../reportData';
import { markup, type Markup } from './markup';
import { listRapidLossCautions } from './rapidLossCaution';
import { CHART_FONT_SCALE } from './svg';
import { renderWeightChart, renderWeightLegend } from './weightChart';
import { buildWeightFigures, formatClinicalWeight, type WeightFigure } from './weightFigures';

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

/** The chart and the rapid-loss cautions share `chartSize`. */
export function renderWeightSection(
  data: ReportData,
  unit: WeightUnit,
  chartSize: { width: number; height: number },
): Markup {
  const { cat, period, readings, trend, goalChanges } = data;
  const periodReadings = sliceByDate(readings, period);
  const figures = buildWeightFigures(periodReadings, trend, unit);
  const cautions = listRapidLossCautions(data);
  const geometry = buildWeightChartGeometry({
    ...period,
    readings,
    unit,
    trendPoints: trend.points,
    targetWeightKg: cat.targetWeightKg,
    markers: listChartMarkers(cat, goalChanges),
    width: chartSize.width,
    height: chartSize.height - cautions.length * CAUTION_HEIGHT,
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
    ${cautions.map((caution) => markup`<p class="caution"><strong>Caution: rapid loss.</strong> ${caution}</p>`)}
    ${chart}
  </section>`;
}
