import BookOpen from 'lucide-react-native/icons/book-open';

import { ClassificationSection } from '@/components/species/ClassificationSection';
import { DescriptionSection } from '@/components/species/DescriptionSection';
import { useSpeciesProfile } from '@/components/species/useSpeciesProfile';
import { ActionButton } from '@/components/ui';

interface SpeciesProfileSectionProps {
  scientificName: string;
  onOpenProfile: () => void;
}

export function SpeciesProfileSection({
  scientificName,
  onOpenProfile,
}: SpeciesProfileSectionProps) {
  const profile = useSpeciesProfile(scientificName, null).data?.profile;
  return (
    <>
      <DescriptionSection scientificName={scientificName} />
      {profile && <ClassificationSection profile={profile} />}
      <ActionButton
        label="Open species profile"
        variant="tint"
        icon={BookOpen}
        onPress={onOpenProfile}
      />
    </>
  );
}
