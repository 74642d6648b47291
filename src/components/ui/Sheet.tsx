import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetPortal } from './SheetHost';
import { Column, Row } from './Stack';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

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

type SheetFrameProps = Pick<SheetProps, 'onClose'> &
  Pick<BottomSheetProps, 'children' | 'enableDynamicSizing' | 'snapPoints'>;

function SheetFrame({ onClose, ...sheetProps }: SheetFrameProps) {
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
        {...sheetProps}
      />
    </SheetPortal>
  );
}

function SheetDialog({
  title,
  subtitle,
  leading,
  onClose,
  children,
  style,
}: SheetProps & { style: ViewStyle }) {
  return (
    <Column role="dialog" aria-modal aria-label={title} gap="md" style={[styles.content, style]}>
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
  );
}

/**
 * A modal bottom sheet, open while it is mounted. Its children render at the root of the app, so
 * they cannot use the screen's navigation context, and new props reach them one render late:
 * pass handlers in, and keep the state of a text input in a child or a `FormInput`.
 */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame onClose={props.onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetDialog {...props} style={{ paddingBottom: insets.bottom + spacing.xl }} />
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A `Sheet` of fixed height that does not scroll, so its children can hold a virtualized list. */
export function FullHeightSheet(props: SheetProps) {
  return (
    <SheetFrame
      enableDynamicSizing={false}
      snapPoints={FULL_HEIGHT_SNAP_POINTS}
      onClose={props.onClose}
    >
      <SheetDialog {...props} style={styles.fullHeight} />
    </SheetFrame>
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
  fullHeight: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
});
