import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

export function ColorSwatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 11, height: 11, borderRadius: radii.mark },
});
