export { FoodEditorScreen as default } from '../src/foods/editor/FoodEditorScreen';
