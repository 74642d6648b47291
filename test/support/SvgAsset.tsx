import { View } from 'react-native';

/** Stands for an imported .svg file, which Metro compiles and Jest does not. */
export default function SvgAsset() {
  return <View />;
}
