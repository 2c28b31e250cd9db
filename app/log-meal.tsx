export { LogMealScreen as default } from '../src/meals/LogMealScreen';
