export { MealAmountScreen as default } from '../src/meals/MealAmountScreen';
