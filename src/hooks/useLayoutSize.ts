import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that receives `handleLayout`; 0 by 0 before its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, handleLayout };
}
