import { useLocalSearchParams } from 'expo-router';

import { Sheet } from '../../components/Sheet';
import { PremiumGate } from '../../premium/PremiumGate';
import type { MealParams } from '../mealParams';
import { CameraArea } from './CameraArea';
import { TypedBarcodeField } from './TypedBarcodeField';
import { useOpenBarcode } from './useOpenBarcode';

export function ScannerScreen() {
  const openBarcode = useOpenBarcode(useLocalSearchParams<MealParams>());
  return (
    <PremiumGate feature="scanner">
      <Sheet title="Scan a barcode" footer={<TypedBarcodeField onBarcode={openBarcode} />}>
        <CameraArea onBarcode={openBarcode} />
      </Sheet>
    </PremiumGate>
  );
}
