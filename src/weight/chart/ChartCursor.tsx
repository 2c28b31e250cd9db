import { StyleSheet, View } from 'react-native';

import type { Box } from '../../charts/plot';
import { useColors } from '../../theme/useColors';
import type { ChartPoint } from './geometry';

const READING_DIAMETER = 14;
const TREND_DIAMETER = 10;

type Props = { point: ChartPoint; plot: Box; isSelected: boolean };

/** Marks the reading of the readout. It is made of views, so moving it does not redraw the SVG. */
export function ChartCursor({ point, plot, isSelected }: Props) {
  const colors = useColors();
  const renderDot = (y: number, diameter: number, backgroundColor: string) => (
    <View
      style={[
        styles.dot,
        { left: -diameter / 2, top: y - diameter / 2, width: diameter, height: diameter },
        { backgroundColor, borderColor: colors.background },
      ]}
    />
  );
  return (
    <View style={[styles.cursor, { transform: [{ translateX: point.x }] }]}>
      {isSelected && (
        <>
          <View
            style={[
              styles.line,
              { top: plot.top, height: plot.bottom - plot.top, backgroundColor: colors.outline },
            ]}
          />
          {renderDot(point.trendY, TREND_DIAMETER, colors.primary)}
        </>
      )}
      {renderDot(point.y, READING_DIAMETER, colors.chartPoint)}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 1 },
  line: { position: 'absolute', left: -0.5, width: 1 },
  dot: { position: 'absolute', borderWidth: 2, borderRadius: READING_DIAMETER },
});
