import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useSpeciesProfile } from '@/components/species/useSpeciesProfile';
import {
  InputField,
  MessagePanel,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components/ui';
import { MAX_SPECIES_NAME_LENGTH } from '@domain/species/speciesNames';

import { SpeciesMatches } from '../components/SpeciesMatches';

function SearchResults({ typedName }: { typedName: string }) {
  return (
    <QueryBoundary
      query={useSpeciesProfile(typedName, null)}
      offlineMessage="Your search will run when you reconnect."
      skeleton={
        <SkeletonGroup>
          <SkeletonBlock height={80} radius="card" />
        </SkeletonGroup>
      }
    >
      {({ profile, suggestions }) => (
        <SpeciesMatches typedName={typedName} matches={profile ? [profile] : suggestions} />
      )}
    </QueryBoundary>
  );
}

export function SpeciesSearchScreen() {
  const [submittedName, setSubmittedName] = useState('');
  return (
    <ScreenLayout title="Look up a species">
      <ScreenScroll>
        <InputField
          label="Species name"
          isLabelHidden
          placeholder="Common or scientific name"
          icon={Search}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_SPECIES_NAME_LENGTH}
          onSubmitEditing={event => setSubmittedName(event.nativeEvent.text.trim())}
        />
        {submittedName === '' ? (
          <MessagePanel
            icon={BookOpen}
            title="Any plant, animal or fungus"
            message="Type a name, such as “milkweed” or “Quercus alba”, then press Search."
          />
        ) : (
          <SearchResults typedName={submittedName} />
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
