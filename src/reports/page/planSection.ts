import { calculateCalorieTarget, getBasisWeightKg } from '../../calories/calorieTarget';
import { describeFactor } from '../../calories/targetWording';
import type { Cat } from '../../cats/cat';
import { GOAL_LABELS } from '../../cats/catLabels';
import type { WeightUnit } from '../../utils/units';
import type { ReportData } from '../reportData';
import { markup, type Markup } from './markup';
import { formatClinicalWeight } from './weightFigures';

function describeGoal({ goal, lifeStage, targetWeightKg }: Cat, unit: WeightUnit): string {
  const text =
    goal === 'maintain' && lifeStage === 'kitten' ? 'Normal growth' : `${GOAL_LABELS[goal]} weight`;
  return targetWeightKg === null ? text : `${text}, target ${formatClinicalWeight(targetWeightKg, unit)}`;
}

export function renderPlanSection(
  { cat, latestReading: { weightKg } }: ReportData,
  unit: WeightUnit,
): Markup {
  const input = { ...cat, weightKg, kcalOverride: null };
  const { rer, factor, kcalTarget: calculatedKcal } = calculateCalorieTarget(input);
  const basisKg = getBasisWeightKg(input);
  const isVetFigure = cat.kcalOverride !== null;
  const steps = [
    {
      label: `RER at the ${basisKg === weightKg ? 'latest' : 'target'} weight of ${basisKg} kg`,
      value: `${Math.round(rer)} kcal`,
    },
    { label: `Factor for ${describeFactor(input)}`, value: `× ${factor}` },
    {
      label: isVetFigure ? 'Calculated, not in use' : 'Rounded to the nearest 5',
      value: `${calculatedKcal} kcal`,
    },
  ];
  return markup`<section>
    <h2>Current plan</h2>
    <p class="headline"><strong class="figure">${cat.kcalOverride ?? calculatedKcal} kcal</strong> <span>a day${isVetFigure && ', the vet’s figure'}</span></p>
    <table>
      <tr><td><strong>${describeGoal(cat, unit)}</strong></td></tr>
      ${steps.map(({ label, value }) => markup`<tr><td>${label}</td> <td class="number">${value}</td></tr>`)}
    </table>
  </section>`;
}
