import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FACE_PATHS, MARK_CUTOUT_PATH, MARK_MOUTH_WIDTH, MOUTH_PATH } from './catFacePaths';

type CatMarkProps = { size: number; color: string; backgroundColor: string };

/** The tabby face in `color` on a disc of `backgroundColor` whose diameter is `size`. Decorative. */
export function CatMark({ size, color, backgroundColor }: CatMarkProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-18 -17 136 136">
        <Circle cx={50} cy={51} r={68} fill={backgroundColor} />
        <Path d={FACE_PATHS.head} fill={color} />
        <Path d={MARK_CUTOUT_PATH} fill={backgroundColor} />
        <Path
          d={MOUTH_PATH}
          fill="none"
          stroke={backgroundColor}
          strokeWidth={MARK_MOUTH_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
