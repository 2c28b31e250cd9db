import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { Shape } from './geometry';
import { PAINTS } from './paints';
import { createSideView } from './sideView';
import { createTopView } from './topView';

const OUTLINE_WIDTH = 2.2;

const VIEWS = {
  side: { createDrawing: createSideView, label: 'from the side' },
  top: { createDrawing: createTopView, label: 'from above' },
};

type SilhouetteProps = { score: number; view: keyof typeof VIEWS; height: number };

function ShapeLayer({ shape }: { shape: Shape }) {
  const clipId = useId();
  const { path, markings, opacity, transform } = shape;
  const fill = shape.fill ? PAINTS[shape.fill] : 'none';
  const strokeProps = shape.stroke && {
    stroke: PAINTS[shape.stroke],
    strokeWidth: shape.strokeWidth ?? OUTLINE_WIDTH,
  };

  if (opacity === 0) return null;
  if (!markings)
    return <Path d={path} fill={fill} opacity={opacity} transform={transform} {...strokeProps} />;
  return (
    <G opacity={opacity} transform={transform}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Path d={path} fill={fill} />
      <G clipPath={`url(#${clipId})`}>
        {markings.map((marking, index) => (
          <ShapeLayer key={index} shape={marking} />
        ))}
      </G>
      <Path d={path} fill="none" {...strokeProps} />
    </G>
  );
}

/** The reference drawing of one body condition score; its width follows from `height`. */
export const Silhouette = memo(function Silhouette({ score, view, height }: SilhouetteProps) {
  const { createDrawing, label } = VIEWS[view];
  const { viewBox, shapes } = createDrawing(score);
  return (
    <View accessible role="img" aria-label={`A cat at score ${score}, seen ${label}`}>
      <Svg
        width={(height * viewBox.width) / viewBox.height}
        height={height}
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <ShapeLayer key={index} shape={shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
