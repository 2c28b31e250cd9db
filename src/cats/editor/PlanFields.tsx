import { describeUnusualTarget } from '../../calories/targetWording';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { toOptions } from '../../components/SegmentedControl';
import { GOALS, LIFE_STAGES } from '../cat';
import { GOAL_LABELS, LIFE_STAGE_LABELS } from '../catLabels';
import { calculateDraftTarget } from './catForm';
import type { FieldGroupProps } from './fieldGroupProps';

const KITTEN_GOAL_HINT =
  'Kittens need energy to grow, so Lose is not offered. If your vet has set a lower amount, enter the vet’s figure below.';

export function PlanFields({ control, draft, options: { unit } }: FieldGroupProps) {
  const { suggestedLifeStage, neutered, lifeStage } = draft;
  const isKitten = lifeStage === 'kitten';
  const lifeStageOptions = [
    {
      value: 'automatic',
      label: suggestedLifeStage ? `Automatic: ${LIFE_STAGE_LABELS[suggestedLifeStage]}` : 'Automatic',
    },
    ...toOptions(
      LIFE_STAGES.filter((stage) => neutered || stage !== 'postNeuter'),
      LIFE_STAGE_LABELS,
    ),
  ];
  const goalOptions = toOptions(
    GOALS.filter((goal) => !isKitten || goal !== 'lose'),
    GOAL_LABELS,
  );
  const kcalTarget = calculateDraftTarget(draft);
  const warning = kcalTarget === null ? null : describeUnusualTarget(kcalTarget);

  return (
    <>
      <Divider />
      <AppText role="heading" variant="heading">
        Feeding plan
      </AppText>
      <ChoiceField
        control={control}
        name="lifeStage"
        label="Life stage"
        appearance="chips"
        options={lifeStageOptions}
        hint={
          draft.lifeStageManual
            ? 'Your choice stays until you change it.'
            : 'Automatic follows age and neutering.'
        }
      />
      <ChoiceField
        control={control}
        name="goal"
        label="Goal"
        options={goalOptions}
        hint={isKitten ? KITTEN_GOAL_HINT : undefined}
      />
      <TextField
        control={control}
        name="targetWeight"
        label="Target weight (optional)"
        unit={unit}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="kcalOverride"
        label="Vet’s daily calories (optional)"
        unit="kcal"
        inputMode="numeric"
        hint="If your vet gave you a figure, it replaces the calculated target."
      />
      {warning ? <Notice tone="warning">{warning}</Notice> : null}
    </>
  );
}
