import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildCirclesPath } from '../../charts/plot';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { getChartStyles } from './chartStyles';
import type { WeightChartGeometry } from './geometry';

const SWATCH = { width: 16, height: 10 };
const DOT_CENTERS = [{ x: 11, y: 5 }];
const LINE_PATH = 'M2,5H14';
const BAND_PATH = 'M0,1H16V9H0Z';

/** Names each kind of mark that `geometry` contains. The target line carries its own label. */
export function ChartLegend({ geometry }: { geometry: WeightChartGeometry }) {
  const chartStyles = getChartStyles(useColors());
  const dots = geometry.isDense
    ? { d: buildCirclesPath(DOT_CENTERS, 2), ...chartStyles.denseDots }
    : { d: buildCirclesPath(DOT_CENTERS, 3.25), ...chartStyles.hollowDots };
  const items = [
    { label: 'Weigh-in', path: geometry.readingsPath, swatch: dots },
    { label: 'Trend', path: geometry.trendPath, swatch: { d: LINE_PATH, ...chartStyles.trend } },
    { label: 'Likely range', path: geometry.bandPath, swatch: { d: BAND_PATH, ...chartStyles.band } },
    { label: 'Not weighed', path: geometry.gapPath, swatch: { d: LINE_PATH, ...chartStyles.gap } },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {items
        .filter(({ path }) => path !== '')
        .map(({ label, swatch }) => (
          <View key={label} style={styles.item}>
            <Svg {...SWATCH}>
              <Path {...swatch} />
            </Svg>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
