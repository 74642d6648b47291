import BookOpen from 'lucide-react-native/icons/book-open';

import { SpeciesAbout } from '@/components/species/SpeciesAbout';
import { ActionButton } from '@/components/ui';

interface SpeciesProfileSectionProps {
  scientificName: string;
  onOpenProfile: () => void;
}

export function SpeciesProfileSection({
  scientificName,
  onOpenProfile,
}: SpeciesProfileSectionProps) {
  return (
    <>
      <SpeciesAbout scientificName={scientificName} />
      <ActionButton
        label="Open species profile"
        variant="tint"
        icon={BookOpen}
        onPress={onOpenProfile}
      />
    </>
  );
}
