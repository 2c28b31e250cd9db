import type { PropsWithChildren } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { clampValue, type Point } from './plot';
import { ScrubArea } from './ScrubArea';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = PropsWithChildren<{
  label: string;
  points: readonly Point[];
  cursorIndex: number;
  /** Describes the point at `cursorIndex` to a screen reader. */
  cursorText: string;
  onSelect(index: number): void;
}>;

/** Lets a touch or a screen reader select one of `points` on the drawing in `children`. */
export function SelectableChart({ label, points, cursorIndex, cursorText, onSelect, children }: Props) {
  const lastIndex = points.length - 1;

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clampValue(cursorIndex + step, [0, lastIndex]));
  }

  return (
    <View
      accessible
      // iOS does not map role="slider" to the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={cursorIndex}
      aria-valuetext={cursorText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepSelection}
    >
      {children}
      <ScrubArea points={points} onSelect={onSelect} />
    </View>
  );
}
