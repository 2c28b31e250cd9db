export { MyFoodsScreen as default } from '../src/foods/MyFoodsScreen';
