export { CatSwitcherScreen as default } from '../src/cats/switcher/CatSwitcherScreen';
