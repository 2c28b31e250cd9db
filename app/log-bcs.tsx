export { LogBcsScreen as default } from '../src/bcs/LogBcsScreen';
