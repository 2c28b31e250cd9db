import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getChartStyles } from '../../charts/chartStyles';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { WeightChartGeometry } from './geometry';
import { listLegendItems, SWATCH_SIZE } from './legendItems';

export function ChartLegend({ geometry }: { geometry: WeightChartGeometry }) {
  const items = listLegendItems(geometry, getChartStyles(useColors()), 'Weigh-in');
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, swatch }) => (
        <View key={label} style={styles.item}>
          <Svg {...SWATCH_SIZE}>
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
