export { CatEditorScreen as default } from '../src/cats/editor/CatEditorScreen';
