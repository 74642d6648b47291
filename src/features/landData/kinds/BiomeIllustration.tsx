import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';
import type { Biome } from '@domain/snapshots/biome';

import { SCENES_BY_BIOME } from './biomeScenes';

/** A scene uses the first `tallFigureCount` of these. */
const TALL_FIGURE_TRANSFORMS = [
  'translate(236 88)',
  'translate(160 91) scale(0.6)',
  'translate(32 86) scale(0.75)',
  'translate(292 86) scale(0.8)',
  'translate(196 84) scale(0.6)',
  'translate(118 92) scale(0.5)',
  'translate(68 85) scale(0.45)',
];

const GROUND_FIGURE_TRANSFORMS = [
  'translate(14 112) scale(0.7)',
  'translate(92 108) scale(0.6)',
  'translate(176 134) scale(0.9)',
  'translate(208 128) scale(0.8)',
  'translate(240 136) scale(1.2)',
  'translate(274 128) scale(0.9)',
  'translate(302 136) scale(1.4)',
];

export function BiomeIllustration({ biome }: { biome: Biome }) {
  const scene = SCENES_BY_BIOME[biome];
  const [farColor, middleColor, nearColor] = scene.hillColors;

  const renderFigures = (figure: typeof scene.tallFigure, transforms: string[]) =>
    transforms.map(transform => (
      <G key={transform} transform={transform}>
        {figure.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </G>
    ));

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 132" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={132} fill={scene.skyColor} />
      <Circle cx={96} cy={56} r={24} fill={colors.goldOnGreen} />
      <Path
        d="M136 36a7 7 0 0 1 8-8a12 12 0 0 1 22-4a9 9 0 0 1 14 5a7 7 0 0 1 9 7Z"
        fill={colors.card}
        opacity={0.8}
      />
      <Path d="M0 60Q50 46 120 62T320 56V132H0Z" fill={farColor} />
      <Path d="M0 78Q60 76 120 86Q220 70 320 78V132H0Z" fill={middleColor} />
      {renderFigures(
        scene.tallFigure,
        TALL_FIGURE_TRANSFORMS.slice(0, scene.tallFigureCount).reverse(),
      )}
      <Path d="M0 102Q70 92 160 106T320 102V132H0Z" fill={nearColor} />
      {renderFigures(scene.groundFigure, GROUND_FIGURE_TRANSFORMS)}
    </Svg>
  );
}
