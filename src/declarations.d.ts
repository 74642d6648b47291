declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const SvgAsset: ComponentType<SvgProps>;
  export default SvgAsset;
}
