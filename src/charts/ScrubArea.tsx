import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../services/ServicesContext';
import type { Point } from './plot';
import { findNearestIndex } from './series';

/** A touch that first moves this far horizontally scrubs; one that first moves vertically scrolls. */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const HOLD_DURATION_MS = 200;

/** Selects by tap, horizontal drag, or hold and drag. `onSelect` runs once for each point that a touch reaches. */
function createScrubGesture(points: readonly Point[], onSelect: (index: number) => void) {
  let touchedIndex: number | null = null;
  const continueTouch = ({ x }: Point) => {
    const index = findNearestIndex(points, x);
    if (index !== touchedIndex) onSelect(index);
    touchedIndex = index;
  };
  const startTouch = (position: Point) => {
    touchedIndex = null;
    continueTouch(position);
  };
  const createPan = () => Gesture.Pan().runOnJS(true).onStart(startTouch).onUpdate(continueTouch);
  return Gesture.Race(
    createPan()
      .withTestId('chart-drag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_THRESHOLD).onStart(startTouch),
  );
}

type Props = { points: readonly Point[]; onSelect(index: number): void };

/** Covers the chart and snaps a touch to the nearest point. Memoised, so that a drag keeps its gesture. */
export const ScrubArea = memo(function ScrubArea({ points, onSelect }: Props) {
  const { haptics } = useServices();
  const gesture = createScrubGesture(points, (index) => {
    haptics.playSelection();
    onSelect(index);
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
