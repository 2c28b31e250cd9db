import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Cat } from '../../cats/cat';
import { getLabelFontSize } from '../../charts/plot';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRunAction } from '../../components/useRunAction';
import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { GUTTER, SPACING } from '../../theme/tokens';
import { useGoalChanges } from '../useGoalChanges';
import type { WeightHistory } from '../weightHistory';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { CHART_RANGE } from './chartRangePreference';
import { describeChart, EMPTY_CHART_TITLE, getEmptyChartHint } from './chartText';
import { buildWeightChartGeometry } from './geometry';
import { InteractiveChart } from './InteractiveChart';
import { listChartMarkers } from './markers';
import { chooseDefaultRange, getRangeWindow, RANGE_OPTIONS, type ChartRange } from './ranges';
import { SummaryFigures } from './SummaryFigures';
import { buildSummaryFigures } from './summaryText';

/** The height of the drawing is a fixed part plus a part that grows with its labels. */
const CHART_HEIGHT = { fixed: 196, perFontPoint: 5 };

/** The readout, the range control, the chart and its figures. */
export function WeightOverview({ cat, history }: { cat: Cat; history: WeightHistory }) {
  const { readings, trend } = history;
  const { goal, targetWeightKg } = cat;
  const { preferences } = useServices();
  const runAction = useRunAction();
  const unit = useWeightUnit();
  const today = useToday();
  const goalChanges = useGoalChanges(cat.id);
  const markers = useMemo(() => listChartMarkers(cat, goalChanges ?? []), [cat, goalChanges]);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const range = usePreference(CHART_RANGE) ?? chooseDefaultRange(readings, today);
  const selectRange = (nextRange: ChartRange) => runAction(() => preferences.set(CHART_RANGE, nextRange));

  const height = CHART_HEIGHT.fixed + CHART_HEIGHT.perFontPoint * getLabelFontSize(fontScale);
  const width = windowWidth - 2 * GUTTER;
  const chart = useMemo(() => {
    const window = getRangeWindow(range, readings, today);
    const data = { readings, trendPoints: trend.points, targetWeightKg, unit, markers };
    const geometry = buildWeightChartGeometry({ ...data, ...window, width, height, fontScale });
    return (
      geometry && { geometry, description: describeChart(geometry, { range, window, markers, unit, today }) }
    );
  }, [readings, trend, targetWeightKg, unit, markers, range, today, width, height, fontScale]);
  const { message, offersAll } = getEmptyChartHint(readings, today);

  return (
    <>
      <View style={styles.chart}>
        <InteractiveChart
          cat={cat}
          history={history}
          chart={chart}
          rangeControl={
            <SegmentedControl
              label="Chart range"
              options={RANGE_OPTIONS}
              value={range}
              onChange={selectRange}
            />
          }
          plot={chart && <ChartPlot geometry={chart.geometry} range={range} />}
        />
        {chart ? (
          <ChartLegend geometry={chart.geometry} />
        ) : (
          <View style={{ minHeight: height }}>
            <EmptyState
              isCompact
              illustration="weight"
              title={EMPTY_CHART_TITLE}
              message={message}
              action={offersAll ? { label: 'Show all', onPress: () => selectRange('All') } : undefined}
            />
          </View>
        )}
      </View>
      <Divider />
      <SummaryFigures
        figures={buildSummaryFigures({ readings, trend, range, goal, targetWeightKg, unit, today })}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
