export { BcsScreen as default } from '../../src/bcs/BcsScreen';
