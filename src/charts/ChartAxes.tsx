import { G, Path, Text } from 'react-native-svg';

import { FONTS } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { buildGridPath, listAxisTexts, type Axes } from './axes';

/** The grid and the labels of both axes, for use inside an `Svg`. */
export function ChartAxes({ axes }: { axes: Axes }) {
  const colors = useColors();
  return (
    <G>
      <Path d={buildGridPath(axes)} stroke={colors.divider} strokeWidth={1} fill="none" />
      {listAxisTexts(axes).map(({ x, y, label, anchor }) => (
        <Text
          key={`${x},${y}`}
          x={x}
          y={y}
          textAnchor={anchor}
          fontFamily={FONTS.regular}
          fontSize={axes.fontSize}
          fill={colors.textMuted}
        >
          {label}
        </Text>
      ))}
    </G>
  );
}
