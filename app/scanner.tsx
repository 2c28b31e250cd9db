export { ScannerScreen as default } from '../src/foods/scanner/ScannerScreen';
