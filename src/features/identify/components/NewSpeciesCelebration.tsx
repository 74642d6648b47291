import Award from 'lucide-react-native/icons/award';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/MediaImage';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { AppText, Column, FocusedStatusBar, Row, Tag } from '@/components/ui';
import { suppressRewardToasts } from '@/components/ui/toast';
import { BadgeProgressCard } from '@/features/fieldDex/components/BadgeProgressCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';
import { findNextSpeciesBadge } from '@domain/dex/dexListing';
import { isPhoto } from '@domain/journal/record';
import type { SpeciesSummary } from '@domain/species/species';
import { getDisplayName } from '@domain/species/speciesNames';

import type { IdentificationSubject } from '../hooks/useIdentification';
import { CelebrationBurst } from './CelebrationBurst';
import { FooterButton } from './FooterButton';

const BURST_HEIGHT_SHARE = 0.5;

export interface Discovery {
  species: SpeciesSummary;
  points: number;
  /** The size of the Field Dex before this species. */
  previousSpeciesCount: number;
}

interface NewSpeciesCelebrationProps {
  subject: IdentificationSubject;
  discovery: Discovery;
}

export function NewSpeciesCelebration({ subject, discovery }: NewSpeciesCelebrationProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { height, handleLayout } = useLayoutSize();
  const { species, points, previousSpeciesCount } = discovery;

  // This screen already shows the points and the badge.
  useEffect(() => suppressRewardToasts(), []);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar background="dark" />
      <ScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
        <AppText variant="display" role="heading" aria-live="polite" color="goldOnGreen">
          New species!
        </AppText>
        <CelebrationBurst size={height * BURST_HEIGHT_SHARE}>
          {isPhoto(subject.media) ? (
            <MediaImage locator={subject.locator} style={styles.picture} />
          ) : (
            <SpeciesPicture
              scientificName={species.scientificName}
              group={species.group}
              style={styles.picture}
            />
          )}
        </CelebrationBurst>
        <Column>
          <AppText variant="title" color="textOnDark" align="center">
            {getDisplayName(species)}
          </AppText>
          <AppText color="primaryTint" align="center">
            {isOnline ? 'is now in your Field Dex' : 'will join your Field Dex when you reconnect'}
          </AppText>
        </Column>
        {points > 0 && (
          <Tag label={`+${points} points`} tone="gold" icon={Award} style={styles.points} />
        )}
      </ScrollView>
      <Column
        gap="md"
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      >
        <BadgeProgressCard
          speciesCount={previousSpeciesCount + 1}
          badgeCode={findNextSpeciesBadge(previousSpeciesCount)}
        />
        <Row align="stretch" gap="md">
          <FooterButton
            label="Open Field Dex"
            variant="outline"
            onPress={() => navigation.replace('FieldDex')}
          />
          <FooterButton label="Continue" onPress={() => navigation.goBack()} />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryStrong },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
  picture: { flex: 1 },
  points: { flexShrink: 0, minHeight: 32, paddingHorizontal: spacing.lg },
  panel: {
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
