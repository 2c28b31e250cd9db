export { WeightScreen as default } from '../../src/weight/WeightScreen';
