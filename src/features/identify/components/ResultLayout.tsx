import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { MediaImage } from '@/components/MediaImage';
import { Card, Column, Row } from '@/components/ui';
import { HeroLayout } from '@/features/species/components/HeroLayout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import { isPhoto } from '@domain/journal/record';

import type { IdentificationSubject } from '../hooks/useIdentification';
import { MarshBackdrop } from './MarshBackdrop';

const PLAYER_HERO_HEIGHT = 176;
/** A shorter screen gets a shorter photo, which keeps the actions below it in view. */
const MIN_TALL_SCREEN_HEIGHT = 620;

function SubjectHero({ subject: { media, locator } }: { subject: IdentificationSubject }) {
  const insets = useSafeAreaInsets();
  if (isPhoto(media)) {
    return (
      <>
        <MediaImage locator={locator} accessibilityLabel="Your photo" style={styles.photo} />
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
      </>
    );
  }
  return (
    <Column flex={1} justify="flex-end">
      <MarshBackdrop groundHeight={spacing.sm} />
      <Card padding="rows" style={styles.player}>
        <PlaybackBar
          locator={locator}
          durationMs={media.durationMs ?? 0}
          waveform={media.waveform}
        />
      </Card>
    </Column>
  );
}

interface ResultLayoutProps {
  subject: IdentificationSubject;
  /** Shown in the header once the photo or the player has scrolled away. */
  title?: string;
  /** Positioned absolutely over the photo or the player. */
  heroOverlay?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shows the user's photo or recording above every state of an identification. */
export function ResultLayout({
  subject,
  title = 'Identify',
  heroOverlay,
  footer,
  children,
}: ResultLayoutProps) {
  const insets = useSafeAreaInsets();
  const { height, handleLayout } = useLayoutSize();
  const isShortScreen = height > 0 && height < MIN_TALL_SCREEN_HEIGHT;
  const heroStyle = isPhoto(subject.media)
    ? { aspectRatio: isShortScreen ? 5 / 3 : 4 / 3 }
    : { height: insets.top + PLAYER_HERO_HEIGHT };

  return (
    <Column flex={1} onLayout={handleLayout}>
      <HeroLayout
        title={title}
        hero={
          <>
            <SubjectHero subject={subject} />
            {heroOverlay}
          </>
        }
        heroBackground="dark"
        heroStyle={heroStyle}
      >
        {children}
      </HeroLayout>
      {footer ? (
        <Row
          align="stretch"
          gap="md"
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          {footer}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    opacity: 0.5,
    backgroundColor: colors.scrim,
  },
  player: { marginBottom: spacing.x5l, marginHorizontal: SCREEN_MARGIN, paddingLeft: spacing.sm },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
