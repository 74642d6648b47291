import Search from 'lucide-react-native/icons/search';

import { useSpeciesProfile } from '@/components/species/useSpeciesProfile';
import { ActionButton, AppText, QueryBoundary, ScreenLayout, ScreenScroll } from '@/components/ui';
import type { RootStackScreenProps } from '@/navigation/types';

import { ProfilePage, ProfilePageSkeleton } from '../components/ProfilePage';
import { SpeciesMatches } from '../components/SpeciesMatches';
import { useCachedProfile } from '../hooks/useCachedProfile';
import { useProfilePosition } from '../hooks/useProfilePosition';

export function SpeciesProfileScreen({
  route,
  navigation,
}: RootStackScreenProps<'SpeciesProfile'>) {
  const { scientificName: name } = route.params;
  const position = useProfilePosition(route.params.position);
  const query = useSpeciesProfile(name, position);
  const cachedProfile = useCachedProfile(name, position);
  const profile = query.data?.profile ?? cachedProfile;

  if (profile) return <ProfilePage profile={profile} />;
  if (query.isLoading) return <ProfilePageSkeleton />;
  return (
    <ScreenLayout title={name}>
      <ScreenScroll>
        <QueryBoundary query={query} skeleton={null}>
          {({ suggestions }) => (
            <>
              {suggestions.length > 0 && (
                <AppText variant="heading" role="heading">
                  Which species do you mean?
                </AppText>
              )}
              <SpeciesMatches
                typedName={name}
                matches={suggestions}
                position={position ?? undefined}
                emptyAction={
                  <ActionButton
                    label="Look up another name"
                    variant="outline"
                    icon={Search}
                    onPress={() => navigation.push('SpeciesSearch')}
                  />
                }
              />
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
