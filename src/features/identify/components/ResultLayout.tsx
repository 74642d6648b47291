import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { MediaImage } from '@/components/MediaImage';
import { Card, Column, FocusedStatusBar, IconButton, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';
import { isPhoto } from '@domain/journal/record';
import { clamp } from '@domain/math';

import type { IdentificationSubject } from '../hooks/useIdentification';
import { MarshBackdrop } from './MarshBackdrop';

const MIN_HERO_HEIGHT = 200;
const MAX_HERO_HEIGHT = 380;
/** The space that a photo leaves for the result and the footer. */
const RESULT_HEIGHT = 500;

interface ResultLayoutProps {
  subject: IdentificationSubject;
  /** Positioned absolutely over the photo or the player. */
  heroOverlay?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shows the user's photo or recording above every state of an identification. */
export function ResultLayout({ subject, heroOverlay, footer, children }: ResultLayoutProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height, handleLayout } = useLayoutSize();
  const { media, locator } = subject;

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      <FocusedStatusBar background="dark" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View>
          {isPhoto(media) ? (
            <MediaImage
              locator={locator}
              accessibilityLabel="Your photo"
              style={{ height: clamp(height - RESULT_HEIGHT, MIN_HERO_HEIGHT, MAX_HERO_HEIGHT) }}
            />
          ) : (
            <View style={[styles.recordingHero, { paddingTop: insets.top + spacing.x5l }]}>
              <MarshBackdrop groundHeight={spacing.sm} />
              <Card padding="rows" style={styles.player}>
                <PlaybackBar
                  locator={locator}
                  durationMs={media.durationMs ?? 0}
                  waveform={media.waveform}
                />
              </Card>
            </View>
          )}
          {heroOverlay}
        </View>
        <Column gap="lg" style={styles.sheet}>
          {children}
        </Column>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="scrim"
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top: insets.top + spacing.xs }]}
      />
      {footer ? (
        <Row
          align="stretch"
          gap="md"
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  recordingHero: { paddingBottom: spacing.x5l },
  player: { marginTop: spacing.sm, marginHorizontal: SCREEN_MARGIN, paddingLeft: spacing.sm },
  sheet: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    opacity: 0.6,
    backgroundColor: colors.scrim,
  },
  backButton: { position: 'absolute', left: SCREEN_MARGIN },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
