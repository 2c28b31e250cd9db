import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { Drawing, Shape } from './geometry';
import { PAINTS } from './paints';
import { createSideView } from './sideView';
import { createTopView } from './topView';

const OUTLINE_WIDTH = 2.2;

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

function DrawingView({ drawing: { viewBox, shapes }, label }: { drawing: Drawing; label: string }) {
  const { x, y, width, height } = viewBox;
  return (
    <View accessible role="img" aria-label={label} style={{ flex: width, aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <ShapeLayer key={index} shape={shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** The side and top reference drawings of `score`, at one scale. They fill the width of their parent. */
export const Silhouettes = memo(function Silhouettes({ score }: { score: number }) {
  return (
    <View style={styles.row}>
      <DrawingView drawing={createSideView(score)} label={`A cat at score ${score}, from the side`} />
      <DrawingView drawing={createTopView(score)} label={`A cat at score ${score}, from above`} />
    </View>
  );
});

const styles = StyleSheet.create({ row: { width: '100%', flexDirection: 'row', alignItems: 'flex-start' } });
