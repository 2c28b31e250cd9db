import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { ChartAxes } from '../../charts/ChartAxes';
import { getChartStyles } from '../../charts/chartStyles';
import type { Point } from '../../charts/plot';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IDEAL_SCORE } from '../score';
import type { ScoreChartGeometry } from './geometry';

const CURSOR_RADIUS = 6;
const SWATCH = { width: 16, height: 10 };

type Props = { geometry: ScoreChartGeometry; cursor: Point; isSelected: boolean };

export function ScorePlot({ geometry, cursor: { x, y }, isSelected }: Props) {
  const colors = useColors();
  const { trend, hollowDots } = getChartStyles(colors);
  const { width, height, plot } = geometry;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ChartAxes axes={geometry} />
        <Rect {...geometry.idealBand} rx={4} fill={colors.primaryTint} />
        {isSelected && <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.outline} />}
        <Path d={geometry.linePath} {...trend} />
        <Path d={geometry.dotsPath} {...hollowDots} />
        <Circle
          cx={x}
          cy={y}
          r={CURSOR_RADIUS}
          fill={colors.chartPoint}
          stroke={colors.background}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

export function ScoreLegend() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      <Svg {...SWATCH}>
        <Circle cx={11} cy={5} r={3.25} {...getChartStyles(colors).hollowDots} />
      </Svg>
      <AppText variant="caption" color="textMuted" style={styles.firstLabel}>
        Score
      </AppText>
      <Svg {...SWATCH}>
        <Rect {...SWATCH} rx={2} fill={colors.primaryTint} />
      </Svg>
      <AppText variant="caption" color="textMuted">{`Ideal (${IDEAL_SCORE})`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  firstLabel: { marginRight: SPACING.sm },
});
