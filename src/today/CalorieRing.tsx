import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../components/AppText';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const VIEW_SIZE = 100;
const CENTER = VIEW_SIZE / 2;
const STROKE_WIDTH = 10;
const RADIUS = (VIEW_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TIP_OUTLINE_DIAMETER = STROKE_WIDTH + 4;
const ARC_DASHES = [CIRCUMFERENCE, CIRCUMFERENCE];
/** With a round cap, a dash this short is a dot. */
const TIP_DASHES = [0.01, CIRCUMFERENCE];
/** Keeps a gap between the ends of the second revolution, however large the excess is. */
const MAX_EXCESS_FRACTION = 0.93;
const ANIMATION_DURATION_MS = 450;

const RING_GEOMETRY = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none' };
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ArcProps = {
  fraction: number;
  color: string;
  /** Draws only a larger dot at the arc's end, which separates the second revolution from the first. */
  isTipOutline?: boolean;
};

/** Animates changes of `fraction`. Reanimated skips the animation under reduced motion. */
function Arc({ fraction, color, isTipOutline }: ArcProps) {
  const drawnFraction = useSharedValue(fraction);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }));
  }, [drawnFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnFraction.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: drawnFraction.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedCircle
      {...RING_GEOMETRY}
      stroke={color}
      strokeWidth={isTipOutline ? TIP_OUTLINE_DIAMETER : STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={isTipOutline ? TIP_DASHES : ARC_DASHES}
      animatedProps={animatedProps}
    />
  );
}

type Props = { kcalEaten: number; kcalTarget: number; color: ColorName; size: number };

/** One revolution is the target. Calories beyond it are drawn as a second revolution. */
export function CalorieRing({ kcalEaten, kcalTarget, color, size }: Props) {
  const colors = useColors();
  const revolutionCount = kcalEaten / kcalTarget;
  const excessFraction = Math.min(Math.max(0, revolutionCount - 1), MAX_EXCESS_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={`${kcalEaten} of ${kcalTarget} kcal eaten`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
          <Circle {...RING_GEOMETRY} stroke={colors.divider} strokeWidth={STROKE_WIDTH} />
          <Arc fraction={Math.min(revolutionCount, 1)} color={colors[color]} />
          <Arc isTipOutline fraction={excessFraction} color={colors.background} />
          <Arc fraction={excessFraction} color={colors[color]} />
        </Svg>
      </View>
      <AppText isNumeric variant="title">
        {kcalEaten}
      </AppText>
      <AppText variant="control" color="textMuted">
        kcal eaten
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
