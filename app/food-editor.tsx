export { FoodEditorScreen as default } from '../src/foods/FoodEditorScreen';
