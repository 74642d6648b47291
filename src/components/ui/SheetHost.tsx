import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/hooks/createRequiredContext';

const [SetSheetCountContext, useSetSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SetSheetCountContext');

/** Renders open sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          // Android ignores the `accessibilityViewIsModal` of a sheet.
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          // A flattened view would move its native children each time that prop changes.
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

interface SheetPortalProps {
  /** Called for VoiceOver's escape gesture. */
  onEscape: () => void;
  children: ReactNode;
}

/** Renders `children` in a modal layer of the nearest `SheetHost`. */
export function SheetPortal({ onEscape, children }: SheetPortalProps) {
  const setSheetCount = useSetSheetCount();
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);

  return (
    <Portal>
      <View accessibilityViewIsModal onAccessibilityEscape={onEscape} style={styles.layer}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
