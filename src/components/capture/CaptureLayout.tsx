import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme';

import { Column, FocusedStatusBar, IconButton, Row } from '../ui';

export interface CaptureFrameProps {
  onClose: () => void;
  /** Centered beside the close button, such as a `Tag`. */
  header?: ReactNode;
  /** Centered above the controls. */
  modeSwitch?: ReactNode;
}

interface CaptureLayoutProps extends CaptureFrameProps {
  /** Fills the screen behind everything else. */
  background: ReactNode;
  leadingControl?: ReactNode;
  mainControl?: ReactNode;
  trailingControl?: ReactNode;
  children: ReactNode;
}

/** The full-screen frame of the camera and the sound recorder. */
export function CaptureLayout({
  onClose,
  header,
  modeSwitch,
  background,
  leadingControl,
  mainControl,
  trailingControl,
  children,
}: CaptureLayoutProps) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar background="dark" />
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <Column flex={1} gap="md" style={[styles.foreground, safeAreaPadding]}>
        <Row gap="sm">
          <IconButton icon={X} label="Close" variant="scrim" onPress={onClose} />
          <Row flex={1} justify="center" style={styles.header}>
            {header}
          </Row>
        </Row>
        <View style={styles.body}>{children}</View>
        {modeSwitch ? <View style={styles.modeSwitch}>{modeSwitch}</View> : null}
        {mainControl ? (
          <Row>
            <Column flex={1} align="center">
              {leadingControl}
            </Column>
            {mainControl}
            <Column flex={1} align="center">
              {trailingControl}
            </Column>
          </Row>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryStrong },
  foreground: { paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  header: { marginRight: MIN_TOUCH_SIZE + spacing.sm },
  body: { flex: 1, pointerEvents: 'box-none' },
  modeSwitch: { alignSelf: 'center', width: 240, marginBottom: spacing.xs },
});
