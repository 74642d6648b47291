import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';
import { landscapeObjectColors, type LandscapePalette } from '@/theme/landscapeColors';

interface SceneProps {
  palette: LandscapePalette;
}

const { barn, barnRoof, foliage, petal, trim } = landscapeObjectColors;

const CROP_ROWS_PATH = Array.from({ length: 9 }, (_, index) => {
  const topY = 264 + (index - 4) ** 2 * 0.5;
  return `M${212 + index * 20} ${topY}Q${150 + index * 28} 292 ${104 + index * 35} 340`;
}).join('');

function OakScene({ palette }: SceneProps) {
  return (
    <>
      <Path
        d={CROP_ROWS_PATH}
        fill="none"
        stroke={palette.fieldDetail}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform="translate(304 260)">
        <G fill={colors.primary}>
          <Circle cx={-24} cy={-36} r={15} />
          <Circle cx={24} cy={-36} r={15} />
          <Ellipse cy={-44} rx={27} ry={22} />
        </G>
        <G fill={foliage}>
          <Circle cx={-20} cy={-44} r={8} />
          <Circle cx={-4} cy={-55} r={9} />
          <Circle cx={15} cy={-47} r={7} />
        </G>
        <Path d="M-5 0L-3-18L-13-30L0-23L12-32L3-17L5 0Z" fill={colors.primaryStrong} />
      </G>
    </>
  );
}

const BALE_TRANSFORMS = [
  'translate(196 286) scale(0.75)',
  'translate(252 304)',
  'translate(312 284) scale(0.7)',
  'translate(348 308) scale(1.05)',
];

function BarnScene({ palette }: SceneProps) {
  return (
    <>
      <G transform="translate(284 260)">
        <Circle cx={-40} cy={-10} r={13} fill={foliage} />
        <Circle cx={-56} cy={-4} r={8} fill={colors.primary} />
        <Rect x={26} y={-52} width={20} height={54} fill={trim} />
        <Path d="M25-52a11 11 0 0 1 22 0Z" fill={barnRoof} />
        <Path d="M-28 2V-26L-18-43L0-52L18-43L28-26V2Z" fill={barn} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d="M-30-24L-19-44L0-53L19-44L30-24" stroke={barnRoof} strokeWidth={4} />
          <Path
            d="M-11 1V-20H11V1L-11-20M11-20L-11 1M-4-38h8v8h-8Z"
            stroke={trim}
            strokeWidth={2}
          />
        </G>
      </G>
      {BALE_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Path d="M0-10h9a10 10 0 0 1 0 20H0Z" fill={colors.gold} />
          <Circle r={10} fill={palette.fieldDetail} />
          <Path
            d="M0 0a2 2 0 0 1 4 0a4.5 4.5 0 0 1-9 0a6 6 0 0 1 8-6"
            fill="none"
            stroke={colors.gold}
          />
        </G>
      ))}
    </>
  );
}

const BLADE_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const FLOWERS = Array.from({ length: 56 }, (_, index) => {
  const depth = (index * 23) % 56;
  return { cx: 205 - depth + ((index * index * 31) % 211), cy: 274 + depth, r: 1.4 + depth / 28 };
});

function WindmillScene({ palette }: SceneProps) {
  const petalColors = [petal, palette.fieldDetail, trim];
  return (
    <>
      <G transform="translate(300 260)">
        <Path
          d="M-12 0L-2-58H2L12 0L-9-18H9L-6-35H6L-9-18M9-18L-12 0M0-58H30"
          fill="none"
          stroke={colors.primaryStrong}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
        <G transform="translate(0 -58)">
          <Path d="M24 0L40-7V7Z" fill={barn} />
          {BLADE_ANGLES.map(angle => (
            <Path key={angle} d="M0-3L-4-21H4Z" fill={trim} transform={`rotate(${angle})`} />
          ))}
          <Circle r={14} fill="none" stroke={colors.primaryStrong} />
          <Circle r={3.5} fill={colors.primaryStrong} />
        </G>
      </G>
      {FLOWERS.map((flower, index) => (
        <Circle key={index} {...flower} fill={petalColors[index % petalColors.length]} />
      ))}
    </>
  );
}

const PINES = [
  { transform: 'translate(268 258) scale(0.75)', fill: foliage },
  { transform: 'translate(330 261) scale(0.9)', fill: foliage },
  { transform: 'translate(300 262) scale(1.15)', fill: colors.primary },
  { transform: 'translate(356 267) scale(0.7)', fill: colors.primary },
];

function PondScene({ palette }: SceneProps) {
  return (
    <>
      {PINES.map(({ transform, fill }) => (
        <G key={transform} transform={transform} fill={fill}>
          <Rect x={-2} y={-9} width={4} height={9} fill={colors.primaryStrong} />
          <Path d="M0-60L11-40H6L16-23H10L20-7H-20L-10-23H-16L-6-40H-11Z" />
        </G>
      ))}
      <Path
        d="M184 294C196 278 250 276 290 279S366 286 354 301S290 318 250 315S174 308 184 294Z"
        fill={palette.water}
      />
      <Path
        d="M216 293h30M262 304h38M292 290h24"
        stroke={colors.card}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.7}
      />
    </>
  );
}

/** Each scene is drawn between the field and the near hill. */
export const LANDSCAPE_SCENES = [OakScene, BarnScene, WindmillScene, PondScene] as const;
