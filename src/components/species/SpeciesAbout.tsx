import { Column } from '../ui';
import { ClassificationSection } from './ClassificationSection';
import { DescriptionSection } from './DescriptionSection';
import { useSpeciesProfile } from './useSpeciesProfile';

/** The description and classification of a species, for a screen that already shows its names. */
export function SpeciesAbout({ scientificName }: { scientificName: string }) {
  const profile = useSpeciesProfile(scientificName, null).data?.profile;
  return (
    <Column gap="xl">
      <DescriptionSection scientificName={scientificName} />
      {profile && <ClassificationSection profile={profile} />}
    </Column>
  );
}
