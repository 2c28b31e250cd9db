import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/useColors';
import { COATS, OBJECT_COLORS } from './illustrationColors';
import { Stroke } from './Stroke';

type Position = { x: number; y: number };

export const SCENE_WIDTH = 240;
export const SCENE_HEIGHT = 190;
export const GROUND_Y = 176;

/** The tinted arch and ground line that every scene is drawn on. */
export function Backdrop() {
  const colors = useColors();
  return (
    <>
      <Path d={`M54.5 ${GROUND_Y}A97 97 0 1 1 185.5 ${GROUND_Y}Z`} fill={colors.primaryTint} opacity={0.7} />
      <Stroke
        d={`M26 ${GROUND_Y + 1}H214M12 ${GROUND_Y + 1}H18M222 ${GROUND_Y + 1}H228`}
        color={colors.primary}
        width={2}
        opacity={0.35}
      />
    </>
  );
}

export function Sparkle({ x, y, scale = 1 }: Position & { scale?: number }) {
  return (
    <Path
      d="M0 -8Q1.2 -1.2 8 0Q1.2 1.2 0 8Q-1.2 1.2 -8 0Q-1.2 -1.2 0 -8Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={OBJECT_COLORS.gold}
    />
  );
}

export function Heart({ x, y, color, scale = 1 }: Position & { color: string; scale?: number }) {
  return (
    <Path
      d="M0 7C-13 -1 -7 -11 0 -4.5C7 -11 13 -1 0 7Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
    />
  );
}

/** A paw that holds the edge of an object. */
export function Paw({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={10} ry={8} fill={COATS.ginger.fur} />
      <Stroke d="M-3 2.5V6.5M3 2.5V6.5" color={COATS.ginger.stripe} width={1.5} />
    </G>
  );
}

/** A weight chart, 72 wide and 36 high, whose top left corner is at `x`, `y`. */
export function TrendChart({ x, y }: Position) {
  const trendPath = 'M4 5C26 6 38 25 68 26';
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d={trendPath} color={OBJECT_COLORS.mint} width={10} opacity={0.55} />
      <Stroke d={trendPath} color={OBJECT_COLORS.deepGreen} width={2.5} />
      <Stroke d="M1 36h6m6 0h6m6 0h6m6 0h6m6 0h6m6 0h8" color={COATS.ginger.stripe} width={1.8} />
      {[
        [4, 5],
        [26, 11],
        [46, 21.5],
        [68, 26],
      ].map(([cx, cy]) => (
        <Circle
          key={cx}
          cx={cx}
          cy={cy}
          r={3.2}
          fill={OBJECT_COLORS.paper}
          stroke={OBJECT_COLORS.deepGreen}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

/** A white sheet with an edge that separates it from a light page. */
export function Sheet({ x, y, width, height }: Position & { width: number; height: number }) {
  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={height}
      rx={9}
      fill={OBJECT_COLORS.paper}
      stroke={OBJECT_COLORS.mint}
      strokeWidth={2}
    />
  );
}
