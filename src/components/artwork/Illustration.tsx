import { View } from 'react-native';
import Svg from 'react-native-svg';

import { BackupScene, CameraScene, ErrorScene, PremiumScene, SearchScene } from './appScenes';
import { BcsScene, MealsScene, ReportScene, WeightScene, WelcomeScene } from './careScenes';
import { Backdrop, SCENE_HEIGHT, SCENE_WIDTH } from './sceneParts';

const SCENES = {
  welcome: WelcomeScene,
  weight: WeightScene,
  meals: MealsScene,
  search: SearchScene,
  bcs: BcsScene,
  report: ReportScene,
  premium: PremiumScene,
  camera: CameraScene,
  backup: BackupScene,
  error: ErrorScene,
};

export type IllustrationName = keyof typeof SCENES;

type IllustrationProps = { name: IllustrationName; width?: number };

/** A decorative scene, hidden from screen readers; its height follows from `width`. */
export function Illustration({ name, width = 200 }: IllustrationProps) {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Backdrop />
        <Scene />
      </Svg>
    </View>
  );
}
