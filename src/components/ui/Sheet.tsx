import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetPortal } from './SheetHost';
import { Column, Row } from './Stack';

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an `IconTile`. */
  leading?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/**
 * A modal bottom sheet, open while it is mounted. Its children render at the root of the app, so
 * they cannot use the screen's navigation context, and new props reach them one render late:
 * pass handlers in, and keep the state of a text input in a child or a `FormInput`.
 */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <SheetPortal onEscape={onClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xxl}
        backdropComponent={SheetBackdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            gap="md"
            style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            <Row gap="md">
              {leading}
              <Column flex={1}>
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
              </Column>
              <IconButton icon={X} label="Close" onPress={onClose} style={styles.closeButton} />
            </Row>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 36, backgroundColor: colors.chipBorder },
  content: { paddingHorizontal: SCREEN_MARGIN },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
});
