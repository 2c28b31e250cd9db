import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { ChartAxes } from '../../charts/ChartAxes';
import { getChartStyles } from '../../charts/chartStyles';
import { FONTS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { WeightChartGeometry } from './geometry';
import type { ChartRange } from './ranges';
import { RangeTransition } from './RangeTransition';

type Props = { geometry: WeightChartGeometry };

function TargetLine({ geometry: { target, plot, fontSize } }: Props) {
  const colors = useColors();
  if (!target) return null;
  const textProps = { ...target.labelPosition, fontSize, fontFamily: FONTS.semibold };
  return (
    <>
      <Path
        testID="chart-target"
        d={`M${plot.left},${target.y}H${plot.right}`}
        {...getChartStyles(colors).target}
      />
      {/* The outline keeps grid and marker lines out of the letters. */}
      <Text
        {...textProps}
        fill={colors.background}
        stroke={colors.background}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {target.label}
      </Text>
      <Text {...textProps} fill={colors.accent}>
        {target.label}
      </Text>
    </>
  );
}

function DataLayer({ geometry }: Props) {
  const colors = useColors();
  const chartStyles = getChartStyles(colors);
  const { width, height, fontSize, isDense, readingsPath } = geometry;
  return (
    <Svg width={width} height={height}>
      <Path d={geometry.markersPath} {...chartStyles.marker} />
      {geometry.markerLabels.map(({ labelX, label }) => (
        <Text
          key={labelX}
          x={labelX}
          y={fontSize}
          textAnchor="middle"
          fontSize={fontSize}
          fontFamily={FONTS.regular}
          fill={colors.textMuted}
        >
          {label}
        </Text>
      ))}
      <Path d={geometry.bandPath} {...chartStyles.band} />
      <TargetLine geometry={geometry} />
      <Path d={geometry.gapPath} {...chartStyles.gap} />
      {isDense && <Path d={readingsPath} {...chartStyles.denseDots} />}
      <Path d={geometry.trendPath} {...chartStyles.trend} />
      {!isDense && <Path testID="chart-readings" d={readingsPath} {...chartStyles.hollowDots} />}
    </Svg>
  );
}

/** Draws `geometry` with a fixed number of paths. Screen readers get a description from the parent instead. */
export function ChartPlot({ geometry, range }: Props & { range: ChartRange }) {
  const colors = useColors();
  return (
    <View aria-hidden testID="weight-chart" style={styles.container}>
      <Svg width={geometry.width} height={geometry.height}>
        <ChartAxes axes={geometry} />
        <Path d={geometry.axisBreakPath} {...getChartStyles(colors).axisBreak} />
      </Svg>
      <RangeTransition range={range}>
        <DataLayer geometry={geometry} />
      </RangeTransition>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
