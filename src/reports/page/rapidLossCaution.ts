import { formatFullDate } from '../../utils/dateFormat';
import {
  detectRapidLoss,
  findPastRapidLoss,
  MAX_WEEKLY_LOSS_PERCENT,
  type PastRapidLoss,
  type RapidLoss,
} from '../../weight/alerts';
import { formatPercent } from '../../weight/chart/summaryText';
import type { ReportData } from '../reportData';

const LIMIT_TEXT = `against a limit of ${MAX_WEEKLY_LOSS_PERCENT}%`;
const CONFIRMED_TEXT = 'The trend confirms it.';

function describeCurrentLoss({ weeklyLossPercent, isConfirmedByTrend }: RapidLoss): string {
  const evidence = isConfirmedByTrend ? CONFIRMED_TEXT : 'Unconfirmed: home scales vary.';
  return `The last weigh-ins fell by about ${formatPercent(weeklyLossPercent)} a week, ${LIMIT_TEXT}. ${evidence}`;
}

function describePastLoss({ weeklyLossPercent, date }: PastRapidLoss): string {
  return `The weight fell by about ${formatPercent(weeklyLossPercent)} a week up to ${formatFullDate(date)}, ${LIMIT_TEXT}. ${CONFIRMED_TEXT}`;
}

/** Describes the loss at the latest weigh-in, if the period has it, and the fastest earlier one unless the first is confirmed. */
export function listRapidLossCautions({ readings, trend, latestReading, period }: ReportData): string[] {
  const hasLatestReading = period.from <= latestReading.date && latestReading.date <= period.to;
  const currentLoss = hasLatestReading ? detectRapidLoss(readings, trend) : null;
  const pastLoss = currentLoss?.isConfirmedByTrend ? null : findPastRapidLoss(readings, trend, period);
  return [
    ...(pastLoss ? [describePastLoss(pastLoss)] : []),
    ...(currentLoss ? [describeCurrentLoss(currentLoss)] : []),
  ];
}
