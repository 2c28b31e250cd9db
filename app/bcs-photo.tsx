export { PhotoViewerScreen as default } from '../src/bcs/photos/PhotoViewerScreen';
