import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';
import type { LandscapePalette } from '@/theme/landscapeColors';

const CLOUD_PATH = 'M0 0a9 9 0 0 1 10-10a15 15 0 0 1 28-5a11 11 0 0 1 18 6a9 9 0 0 1 12 9Z';
const CLOUD_TRANSFORMS = ['translate(272 150)', 'translate(34 104) scale(0.75)'];
const BIRD_PATH = 'M-8-2Q-3-5 0 1Q3-5 8-3';
const BIRD_TRANSFORMS = ['translate(200 156)', 'translate(222 143) scale(0.75)'];

/** Coprime strides scatter the stars without a random generator. */
const STARS = Array.from({ length: 40 }, (_, index) => ({
  cx: (index * index * 53 + index * 97) % 389,
  cy: (index * 61) % 229,
  r: index % 4 === 0 ? 1.5 : 0.9,
}));

export function LandscapeSky({ palette }: { palette: LandscapePalette }) {
  const gradientId = useId();
  const sun = { cx: 112, cy: palette.sunY, fill: palette.sun };
  const sunRadius = palette.isNight ? 24 : 38;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.2} stopColor={palette.skyTop} />
          <Stop offset={0.9} stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={300} fill={`url(#${gradientId})`} />
      <Circle {...sun} r={sunRadius * 1.6} opacity={0.28} />
      <Circle {...sun} r={sunRadius} />
      {palette.isNight ? (
        <G fill={palette.sun} opacity={0.8}>
          {STARS.map((star, index) => (
            <Circle key={index} {...star} />
          ))}
        </G>
      ) : (
        <>
          <G fill={colors.card} opacity={0.65}>
            {CLOUD_TRANSFORMS.map(transform => (
              <Path key={transform} d={CLOUD_PATH} transform={transform} />
            ))}
          </G>
          <G fill="none" stroke={colors.primaryStrong} strokeWidth={1.6} strokeLinecap="round">
            {BIRD_TRANSFORMS.map(transform => (
              <Path key={transform} d={BIRD_PATH} transform={transform} />
            ))}
          </G>
        </>
      )}
    </>
  );
}
