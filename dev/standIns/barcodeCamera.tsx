import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Touchable } from '../../src/components/Touchable';
import type { BarcodeCamera, CameraPermission, CameraPreviewProps } from '../../src/services/barcodeCamera';
import { DARK_COLORS, LIGHT_COLORS, SPACING } from '../../src/theme/tokens';

/** Fancy Feast Grilled Chicken in Gravy, as iOS reports its UPC-A code. */
const CATALOG_BARCODE = '050000040803';
const UNKNOWN_BARCODE = '036000291452';

/** Replaces the camera image with buttons that emit the camera's events. */
function BrowserCameraPreview({ isTorchOn, onScan, onUnavailable }: CameraPreviewProps) {
  const actions = [
    { label: 'Known', onPress: () => onScan(CATALOG_BARCODE, 'ean13') },
    { label: 'Unknown', onPress: () => onScan(UNKNOWN_BARCODE, 'upc_a') },
    { label: 'Fail', onPress: onUnavailable },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview, isTorchOn && styles.lit]}>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress}>
          <AppText isCentered variant="control" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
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
  preview: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.lg },
  lit: { backgroundColor: LIGHT_COLORS.textMuted },
  label: { color: DARK_COLORS.text, textDecorationLine: 'underline' },
});
