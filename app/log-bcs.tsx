export { LogBcsScreen as default } from '../src/bcs/log/LogBcsScreen';
