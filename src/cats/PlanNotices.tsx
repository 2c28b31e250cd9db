import { useCallback } from 'react';

import { Notice } from '../components/Notice';
import { useShowSnackbar } from '../components/Snackbar';
import { useRunAction } from '../components/useRunAction';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useIsCatEditable } from '../premium/useGates';
import { useServices } from '../services/ServicesContext';
import { useWeightUnit } from '../settings/useWeightUnit';
import { formatWeight } from '../utils/units';
import { getLatestWeightEntry } from '../weight/weightRepository';
import type { Cat } from './cat';
import { switchToMaintain } from './catCommands';
import { LIFE_STAGE_LABELS } from './catLabels';
import { dismissLifeStageNotice, getLifeStageNotice } from './lifeStageChanges';
import { isTargetReached } from './targetWeight';

function describeVetFigure(kcalOverride: number): string {
  return `Your vet’s ${kcalOverride} kcal a day still applies on Maintain. Ask your vet for a maintenance figure.`;
}

/** The notices on Today about a new life stage and a reached target weight. */
export function PlanNotices({ cat }: { cat: Cat }) {
  const services = useServices();
  const unit = useWeightUnit();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const isEditable = useIsCatEditable(cat);
  const query = useCallback(
    async (reader: Reader) => ({
      stageNotice: await getLifeStageNotice(reader, cat.id),
      latestEntry: await getLatestWeightEntry(reader, cat.id),
    }),
    [cat.id],
  );
  const state = useQuery(query);
  if (state.status !== 'ready') return null;

  const { stageNotice, latestEntry } = state.data;
  const vetFigureText = cat.kcalOverride === null ? null : describeVetFigure(cat.kcalOverride);
  const dismissAction = {
    label: 'Got it',
    onPress: () => runAction(() => dismissLifeStageNotice(services.database, cat.id)),
  };
  const maintainAction = {
    label: 'Switch to Maintain',
    async onPress() {
      const isSaved = await runAction(() => switchToMaintain(services, cat.id));
      if (isSaved && vetFigureText) showSnackbar({ text: vetFigureText });
    },
  };
  return (
    <>
      {stageNotice && (
        <Notice
          isInset
          icon="sparkles-outline"
          title={`A new life stage: ${LIFE_STAGE_LABELS[cat.lifeStage]}`}
          actions={[dismissAction]}
        >
          {cat.name}’s daily target has changed from {stageNotice.previousKcal} to {stageNotice.currentKcal}{' '}
          kcal. Change the portions gradually, over a few weeks.
        </Notice>
      )}
      {cat.targetWeightKg !== null && isTargetReached(cat, latestEntry.weightKg) && (
        <Notice
          isInset
          icon="ribbon-outline"
          title={`${cat.name} has reached the target of ${formatWeight(cat.targetWeightKg, unit)}`}
          actions={isEditable ? [maintainAction] : []}
        >
          {vetFigureText ?? 'The goal stays as it is until you change it.'}
        </Notice>
      )}
    </>
  );
}
