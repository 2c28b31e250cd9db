import { LIGHT_COLORS } from '../../theme/tokens';
import { formatFullDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/text';
import type { Compliance } from '../compliance';
import type { ReportData } from '../reportData';
import { markup, type Markup } from './markup';
import { renderPath } from './svg';

const BAR_SIZE = { width: 116, height: 8 };

/** Each bar has its own label, so colour only adds emphasis. */
const DAY_ROWS = [
  { key: 'under', label: 'Under', limits: 'below 90%', fill: LIGHT_COLORS.outline },
  { key: 'within', label: 'Within', limits: '90–110%', fill: LIGHT_COLORS.primary },
  { key: 'over', label: 'Over', limits: 'above 110%', fill: LIGHT_COLORS.accent },
  { key: 'notLogged', label: 'Not logged', limits: null, fill: LIGHT_COLORS.surface },
] as const;

function renderBar(ratio: number, fill: string): Markup {
  const { width, height } = BAR_SIZE;
  const stroke = fill === LIGHT_COLORS.surface ? LIGHT_COLORS.outline : fill;
  return markup`<svg width="${width}" height="${height}" aria-hidden="true">
    ${ratio > 0 && renderPath(`M0,0H${Math.ceil(ratio * width)}V${height}H0Z`, { fill, stroke, strokeLinejoin: 'round' })}
  </svg>`;
}

function renderDayCounts(dayCounts: Compliance['dayCounts']): Markup {
  const maxCount = Math.max(...Object.values(dayCounts));
  return markup`<table class="days">${DAY_ROWS.map(
    ({ key, label, limits, fill }) => markup`<tr>
      <td>${label} <span class="fine">${limits}</span></td>
      <td>${renderBar(dayCounts[key] / maxCount, fill)}</td>
      <td class="number">${formatCount(dayCounts[key], 'day')}</td>
    </tr>`,
  )}</table>`;
}

export function renderComplianceSection({
  compliance: { dayCounts, logged },
  firstMealDate,
  period,
  today,
}: ReportData): Markup {
  const todayRemark = period.to >= today && 'The unfinished last day is left out.';
  const startRemark =
    firstMealDate !== null &&
    firstMealDate > period.from &&
    `Meal logging began on ${formatFullDate(firstMealDate)}.`;
  if (!logged) {
    return markup`<section>
      <h2>Calorie compliance</h2>
      <strong class="figure unknown">No meals logged</strong>
      <p>${dayCounts.notLogged > 0 && `${formatCount(dayCounts.notLogged, 'day')} not logged.`} ${startRemark} ${todayRemark}</p>
    </section>`;
  }
  const { dayCount, withinPercent, meanKcal, meanTargetKcal } = logged;
  return markup`<section>
    <h2>Calorie compliance</h2>
    <p class="headline"><strong class="figure">${withinPercent}%</strong> <span>of ${formatCount(dayCount, 'logged day')} within target</span></p>
    ${renderDayCounts(dayCounts)}
    <div>
      <p>Mean intake <strong>${Math.round(meanKcal)} kcal</strong> a day, ${Math.round((100 * meanKcal) / meanTargetKcal)}% of the mean target of ${Math.round(meanTargetKcal)}.</p>
      <p class="fine">Judged by each day’s target. ${startRemark} ${todayRemark}</p>
    </div>
  </section>`;
}
