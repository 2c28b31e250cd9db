export { DeleteAllScreen as default } from '../src/settings/DeleteAllScreen';
