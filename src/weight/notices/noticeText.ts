import { formatShortDate } from '../../utils/dateFormat';
import type { LocalDate } from '../../utils/localDate';
import { formatWeightDifference, type WeightUnit } from '../../utils/units';
import type { RapidLoss, WeightDrift } from '../alerts';
import { formatPercent, roundEstimateKg } from '../chart/summaryText';

type NoticeText = { title: string; message: string };

export function describeRapidLoss(
  catName: string,
  { weeklyLossPercent, isConfirmedByTrend }: RapidLoss,
): NoticeText {
  const rate = `Down about ${formatPercent(weeklyLossPercent)} a week, which is fast for a cat. Please speak to your vet.`;
  return isConfirmedByTrend
    ? { title: `${catName} is losing weight quickly`, message: rate }
    : {
        title: `${catName} may be losing weight quickly`,
        message: `${rate} Scales vary, so weigh again to be sure.`,
      };
}

export function describeDrift(
  catName: string,
  { direction, changeKg, changePercent, sinceDate }: WeightDrift,
  { unit, today }: { unit: WeightUnit; today: LocalDate },
): NoticeText {
  const difference = formatWeightDifference(roundEstimateKg(changeKg), unit);
  const change = `about ${difference} (${formatPercent(changePercent)}) since ${formatShortDate(sinceDate, today)}`;
  if (direction === 'gain') {
    return {
      title: `${catName}’s weight is creeping up`,
      message: `Up ${change}. Check the body condition, and compare meals and treats with the daily target.`,
    };
  }
  return {
    title: `${catName}’s weight is drifting down`,
    message: `Down ${change}. If that was not planned, it is worth mentioning to your vet.`,
  };
}
