import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import type { BarcodeCamera, CameraPermission, CameraPreviewProps } from '../../src/services/barcodeCamera';
import { DARK_COLORS, SPACING } from '../../src/theme/tokens';

/** Fancy Feast Grilled Chicken in Gravy, as iOS reports its UPC-A code. */
const CATALOG_BARCODE = '050000040803';
const UNKNOWN_BARCODE = '036000291452';

/** Replaces the camera image with buttons that emit the camera's events. */
function BrowserCameraPreview({ isTorchOn, onScan, onUnavailable }: CameraPreviewProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview, isTorchOn && styles.lit]}>
      <Button variant="secondary" label="Known" onPress={() => onScan(CATALOG_BARCODE, 'ean13')} />
      <Button variant="secondary" label="Unknown" onPress={() => onScan(UNKNOWN_BARCODE, 'upc_a')} />
      <Button variant="secondary" label="Fail" onPress={onUnavailable} />
    </View>
  );
}

export function createBrowserBarcodeCamera(): BarcodeCamera {
  let permission: CameraPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = window.confirm('Allow the simulated camera?') ? 'granted' : 'denied';
      return permission;
    },
    Preview: BrowserCameraPreview,
  };
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  lit: { backgroundColor: DARK_COLORS.outline },
});
