import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Fence from 'lucide-react-native/icons/fence';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { colors, radii } from '@/theme';
import type { BadgeCode } from '@domain/points/badges';

const BADGE_ICONS: Record<BadgeCode, LucideIcon> = {
  first_field: Fence,
  species_10: Leaf,
  species_50: Award,
  stories_5: Mic,
};

const PALETTES = {
  earned: { rim: colors.gold, face: colors.primaryStrong, icon: colors.goldOnGreen },
  locked: { rim: colors.skeleton, face: colors.page, icon: colors.inputBorder },
};

const RIM_VERTEX_COUNT = 24;
const RIM_POINTS = Array.from({ length: RIM_VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RIM_VERTEX_COUNT;
  const radius = index % 2 === 0 ? 29 : 25;
  return `${radius * Math.sin(angle)},${radius * Math.cos(angle)}`;
}).join(' ');

interface BadgeMedalProps {
  code: BadgeCode;
  isEarned: boolean;
  size?: number;
}

/** Decorative: state the badge's name and status in text beside it. */
export function BadgeMedal({ code, isEarned, size = 60 }: BadgeMedalProps) {
  const Icon = BADGE_ICONS[code];
  const { rim, face, icon } = isEarned ? PALETTES.earned : PALETTES.locked;

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Svg viewBox="-32 -32 64 64" style={StyleSheet.absoluteFill}>
        <Polygon
          points={RIM_POINTS}
          fill={rim}
          stroke={rim}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Circle r={23} fill={face} stroke={colors.card} strokeWidth={1.5} />
      </Svg>
      <View>
        <Icon size={size * 0.4} color={icon} />
      </View>
      {!isEarned && (
        <View style={[styles.centered, styles.lock]}>
          <Lock size={10} color={colors.textOnDark} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 21,
    height: 21,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
});
