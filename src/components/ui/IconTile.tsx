import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, TONES, type Tone } from '@/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon: Icon,
  tone = 'green',
  size = 40,
  shape = 'square',
}: IconTileProps) {
  const { background, foreground } = TONES[tone];
  const appearance = {
    width: size,
    height: size,
    backgroundColor: colors[background],
    borderRadius: shape === 'circle' ? radii.pill : radii.control,
  };
  return (
    <View aria-hidden style={[styles.tile, appearance]}>
      <Icon size={Math.round(size * 0.35 + 7)} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
