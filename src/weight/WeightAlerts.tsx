import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Cat } from '../cats/cat';
import { Notice } from '../components/Notice';
import { useRunAction } from '../components/useRunAction';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { usePreference } from '../preferences/usePreference';
import { useIsCatEditable } from '../premium/useGates';
import { useServices } from '../services/ServicesContext';
import { useToday } from '../services/useToday';
import { useWeightUnit } from '../settings/useWeightUnit';
import { DISMISSED_DRIFTS } from './notices/dismissedDrifts';
import { loadGoalEndDates } from './notices/goalEndDates';
import { selectWeightNotice } from './notices/noticeRules';
import { describeDrift, describeRapidLoss } from './notices/noticeText';
import { useWeightHistory } from './useWeightHistory';

const WEIGH_AGAIN = { label: 'Weigh again', onPress: () => router.navigate('/log-weight') };
const CHECK_CONDITION = { label: 'Check body condition', onPress: () => router.navigate('/log-bcs') };
const CREATE_REPORT = { label: 'Make a vet report', onPress: () => router.navigate('/reports') };

/** The rapid-loss caution or the drift notice, on Today and Weight. */
export function WeightAlerts({ cat }: { cat: Cat }) {
  const { preferences } = useServices();
  const runAction = useRunAction();
  const unit = useWeightUnit();
  const today = useToday();
  const isEditable = useIsCatEditable(cat);
  const dismissals = usePreference(DISMISSED_DRIFTS);
  const goalsState = useQuery(useCallback((reader: Reader) => loadGoalEndDates(reader, cat.id), [cat.id]));
  const historyState = useWeightHistory(cat.id);
  if (historyState.status !== 'ready' || goalsState.status !== 'ready') return null;

  const notice = selectWeightNotice({
    ...historyState.data,
    cat,
    goalEndDates: goalsState.data,
    dismissal: dismissals[cat.id] ?? null,
    today,
  });
  if (!notice) return null;

  if (notice.kind === 'rapidLoss') {
    const { title, message } = describeRapidLoss(cat.name, notice.loss);
    const nextStep = isEditable && !notice.loss.isConfirmedByTrend ? WEIGH_AGAIN : CREATE_REPORT;
    return (
      <Notice isInset tone="warning" title={title} actions={[nextStep]}>
        {message}
      </Notice>
    );
  }

  const { direction } = notice.drift;
  const { title, message } = describeDrift(cat.name, notice.drift, { unit, today });
  const nextStep = isEditable && direction === 'gain' ? CHECK_CONDITION : CREATE_REPORT;
  const dismissDrift = () =>
    preferences.set(DISMISSED_DRIFTS, { ...dismissals, [cat.id]: { direction, date: notice.latestDate } });
  return (
    <Notice
      isInset
      icon={direction === 'gain' ? 'trending-up' : 'trending-down'}
      title={title}
      actions={[nextStep, { label: 'Dismiss', onPress: () => runAction(dismissDrift) }]}
    >
      {message}
    </Notice>
  );
}
