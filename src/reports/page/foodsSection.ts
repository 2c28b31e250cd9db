import { FOOD_TYPE_LABELS } from '../../foods/food';
import { sumKcal } from '../../meals/meal';
import { formatCount } from '../../utils/text';
import { toWholePercent } from '../compliance';
import type { FoodTotal } from '../reportData';
import { markup, type Markup } from './markup';
import { shortenText } from './textFit';

const MAX_ROW_COUNT = 4;
/** The width of the type and percentage columns. */
const FIGURES_WIDTH = 76;

type FoodRow = { name: string; typeLabel: string | null; kcal: number };

/** If there are more foods than rows, the last row counts the rest. */
function listFoodRows(foods: readonly FoodTotal[]): FoodRow[] {
  const listedCount = foods.length <= MAX_ROW_COUNT ? foods.length : MAX_ROW_COUNT - 1;
  const otherFoods = foods.slice(listedCount);
  const rows = foods.slice(0, listedCount).map(({ name, brand, type, kcal }) => ({
    name: brand ? `${brand} ${name}` : name,
    typeLabel: FOOD_TYPE_LABELS[type],
    kcal,
  }));
  if (otherFoods.length === 0) return rows;
  return [
    ...rows,
    { name: formatCount(otherFoods.length, 'other food'), typeLabel: null, kcal: sumKcal(otherFoods) },
  ];
}

export function renderFoodsSection(foods: readonly FoodTotal[], width: number): Markup {
  if (foods.length === 0) {
    return markup`<section><h2>Main foods</h2> <strong class="figure unknown">No foods to list</strong></section>`;
  }
  const totalKcal = sumKcal(foods);
  const treatKcal = sumKcal(foods.filter(({ type }) => type === 'treat'));
  return markup`<section>
    <div class="spread"><h2>Main foods</h2> <p class="fine">Share of calories</p></div>
    <table>${listFoodRows(foods).map(
      ({ name, typeLabel, kcal }) => markup`<tr>
        <td><bdi>${shortenText(name, width - FIGURES_WIDTH)}</bdi></td>
        <td class="number muted">${typeLabel}</td>
        <td class="number">${toWholePercent(kcal, totalKcal)}%</td>
      </tr>`,
    )}</table>
    <p class="spread total"><strong>All treats</strong> <strong>${toWholePercent(treatKcal, totalKcal)}%</strong></p>
  </section>`;
}
