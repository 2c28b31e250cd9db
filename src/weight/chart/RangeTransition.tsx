import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { CHART_RANGES, type ChartRange } from './ranges';

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const MAX_ZOOM = 0.2;

/**
 * Fades the data in when `range` changes, zooming out from today for a longer range and in for a shorter.
 * `withTiming` skips the animation if the system asks for reduced motion.
 */
export function RangeTransition({ range, children }: PropsWithChildren<{ range: ChartRange }>) {
  const rangeIndex = CHART_RANGES.indexOf(range);
  const animatedIndex = useSharedValue(rangeIndex);
  useEffect(() => animatedIndex.set(withTiming(rangeIndex, TIMING)), [animatedIndex, rangeIndex]);
  const animatedStyle = useAnimatedStyle(() => {
    const remainder = Math.tanh(rangeIndex - animatedIndex.get());
    return { opacity: 1 - Math.abs(remainder), transform: [{ scaleX: 1 + MAX_ZOOM * remainder }] };
  });
  return (
    <Animated.View testID="chart-transition" style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { transformOrigin: 'right' } });
