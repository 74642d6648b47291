import { View } from 'react-native';

/** Replaces an imported .svg file, which only Metro compiles, and each icon, which is slow to render. */
export default function SvgAsset() {
  return <View />;
}
