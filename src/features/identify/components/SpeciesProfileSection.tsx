import BookOpen from 'lucide-react-native/icons/book-open';

import { SpeciesAbout } from '@/components/species/SpeciesAbout';
import { ActionButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SpeciesProfileSection({ scientificName }: { scientificName: string }) {
  const navigation = useAppNavigation();
  return (
    <>
      <SpeciesAbout scientificName={scientificName} />
      <ActionButton
        label="Open species profile"
        variant="tint"
        icon={BookOpen}
        onPress={() => navigation.navigate('SpeciesProfile', { scientificName })}
      />
    </>
  );
}
