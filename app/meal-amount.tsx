export { MealAmountScreen as default } from '../src/meals/amount/MealAmountScreen';
