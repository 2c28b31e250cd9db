import { Path } from 'react-native-svg';

type StrokeProps = { d: string; color: string; width: number; opacity?: number };

/** An unfilled path with round caps and joins: the one line style of the illustrations. */
export function Stroke({ d, color, width, opacity }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}
