import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CAT_MARK } from './catFacePaths';
import { Stroke } from './Stroke';

type CatMarkProps = { size: number; color: string; backgroundColor: string };

/** The tabby face in `color` on a disc of `backgroundColor` whose diameter is `size`. Decorative. */
export function CatMark({ size, color, backgroundColor }: CatMarkProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-15 -13 130 130">
        <Circle cx={50} cy={52} r={65} fill={backgroundColor} />
        <Path d={CAT_MARK.silhouette} fill={color} />
        <Path d={CAT_MARK.cutouts} fill={backgroundColor} />
        {CAT_MARK.lines.map((line) => (
          <Stroke key={line.d} {...line} color={backgroundColor} />
        ))}
      </Svg>
    </View>
  );
}
