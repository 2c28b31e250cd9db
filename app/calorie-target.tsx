export { CalorieTargetScreen as default } from '../src/calories/CalorieTargetScreen';
