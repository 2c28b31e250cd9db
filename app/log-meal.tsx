export { LogMealScreen as default } from '../src/meals/picker/LogMealScreen';
