export { ScannerScreen as default } from '../src/foods/ScannerScreen';
