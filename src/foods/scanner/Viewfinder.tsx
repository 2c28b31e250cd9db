import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { CameraPreviewProps } from '../../services/barcodeCamera';
import { useServices } from '../../services/ServicesContext';
import { DARK_COLORS, LIGHT_COLORS, RADII, SPACING } from '../../theme/tokens';

const FRAME_WIDTH = 240;
const FRAME_HEIGHT = 140;
const FRAME_CORNERS_PATH =
  'M4 36V20Q4 4 20 4H36 M204 4H220Q236 4 236 20V36 M236 104V120Q236 136 220 136H204 M36 136H20Q4 136 4 120V104';

type Props = Omit<CameraPreviewProps, 'isTorchOn'> & { isActive: boolean };

/** The light corners have a dark outline, so that they show over any camera image. */
function ScanFrame() {
  return (
    <Svg width={FRAME_WIDTH} height={FRAME_HEIGHT} fill="none" strokeLinecap="round">
      <Path d={FRAME_CORNERS_PATH} stroke={DARK_COLORS.background} strokeOpacity={0.4} strokeWidth={7} />
      <Path d={FRAME_CORNERS_PATH} stroke={LIGHT_COLORS.surface} strokeWidth={4} />
      <Path d="M28 70H212" stroke={DARK_COLORS.accent} strokeWidth={2} />
    </Svg>
  );
}

/** The camera runs only while `isActive`. */
export function Viewfinder({ isActive, ...previewProps }: Props) {
  const { Preview } = useServices().barcodeCamera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      {isActive && <Preview isTorchOn={isTorchOn} {...previewProps} />}
      <View style={styles.guide}>
        <ScanFrame />
        <AppText isCentered variant="control" style={styles.hint}>
          Hold the barcode in the frame
        </AppText>
      </View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        label="Torch"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color={isTorchOn ? 'onPrimary' : 'text'}
        backgroundColor={isTorchOn ? 'primary' : 'surface'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: DARK_COLORS.divider,
  },
  guide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    color: DARK_COLORS.text,
    backgroundColor: DARK_COLORS.background,
  },
  torch: { marginBottom: SPACING.lg },
});
