import Binoculars from 'lucide-react-native/icons/binoculars';

import { ClassificationSection } from '@/components/species/ClassificationSection';
import { DescriptionSection } from '@/components/species/DescriptionSection';
import { SpeciesStatusTags } from '@/components/species/SpeciesStatusTags';
import {
  AppText,
  Card,
  Column,
  IconTile,
  ListRow,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components/ui';
import { SpeciesSightings } from '@/features/journal/components/SpeciesSightings';
import { useSpeciesSightings } from '@/features/journal/hooks/useSpeciesSightings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getDisplayName } from '@domain/species/speciesNames';
import type { SpeciesProfile } from '@domain/species/speciesProfile';

import { HeroLayout } from './HeroLayout';
import { ProfilePhoto } from './ProfilePhoto';
import { SeasonSection } from './SeasonSection';
import { StatusSection } from './StatusSection';

/** A longer name takes the smaller heading. */
const MAX_DISPLAY_NAME_LENGTH = 18;

function SightingsSection({ scientificName }: { scientificName: string }) {
  const navigation = useAppNavigation();
  const { items, query } = useSpeciesSightings(scientificName);
  if (items.length > 0) return <SpeciesSightings scientificName={scientificName} />;
  if (!query.data) return null;
  return (
    <Card padding="rows">
      <ListRow
        title="Not in your Field Dex yet"
        subtitle="Found one? Identify it to collect it."
        leading={<IconTile icon={Binoculars} tone="gold" />}
        onPress={() => navigation.push('Identify')}
      />
    </Card>
  );
}

export function ProfilePage({ profile }: { profile: SpeciesProfile }) {
  const { scientificName, monthlyRecordCounts } = profile;
  const name = getDisplayName(profile);
  return (
    <HeroLayout
      title={name}
      hero={<ProfilePhoto profile={profile} />}
      heroBackground={profile.photo ? 'dark' : 'light'}
    >
      <Column gap="md">
        <Column>
          <AppText
            role="heading"
            variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          >
            {name}
          </AppText>
          {name !== scientificName && (
            <AppText variant="scientific" color="textSecondary">
              {scientificName}
            </AppText>
          )}
        </Column>
        <SpeciesStatusTags
          conservationStatus={profile.conservationStatus}
          regionalStatus={profile.regionalStatus}
        />
      </Column>
      <DescriptionSection scientificName={scientificName} />
      <SightingsSection scientificName={scientificName} />
      {monthlyRecordCounts && <SeasonSection monthlyRecordCounts={monthlyRecordCounts} />}
      <StatusSection profile={profile} />
      {profile.classification.length > 0 && <ClassificationSection profile={profile} />}
    </HeroLayout>
  );
}

export function ProfilePageSkeleton() {
  return (
    <HeroLayout title="Species" hero={null} heroBackground="light">
      <SkeletonGroup>
        <Column gap="lg">
          <SkeletonBlock width="70%" height={32} />
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock width="60%" height={24} radius="pill" />
          <SkeletonBlock height={200} radius="card" />
        </Column>
      </SkeletonGroup>
    </HeroLayout>
  );
}
