export { LogWeightScreen as default } from '../src/weight/log/LogWeightScreen';
