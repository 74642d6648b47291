import Sprout from 'lucide-react-native/icons/sprout';

import { AppText, Notice, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Field } from '@domain/fields/field';
import type { Plan } from '@domain/plan/plan';

import { PlantCard } from './PlantCard';

const EMPTY_LIST_NOTICES: Record<Plan['plantCoverage'], { title: string; message: string }> = {
  covered: {
    title: 'No plant in our list suits this site',
    message: 'A local native plant nursery can tell you what grows in these conditions.',
  },
  not_covered: {
    title: 'Not covered here',
    message:
      'Our plant list covers the contiguous United States. Ask a local nursery or botanic garden which plants are native.',
  },
  region_unknown: {
    title: 'This field’s region was missing',
    message: 'Once its Ecoregion card has loaded, a new plan will list native plants.',
  },
};

export function PlantList({ field, plan }: { field: Field; plan: Plan }) {
  const navigation = useAppNavigation();

  if (plan.plants.length === 0) {
    return (
      <>
        <SectionHeader title="Native plants" />
        <Notice icon={Sprout} {...EMPTY_LIST_NOTICES[plan.plantCoverage]} />
      </>
    );
  }

  return (
    <>
      <SectionHeader title="Native plants" caption="Months in bloom" />
      {plan.plants.map(plant => (
        <PlantCard
          key={plant.scientificName}
          plant={plant}
          onPress={() =>
            navigation.navigate('SpeciesProfile', {
              scientificName: plant.scientificName,
              position: field.centroid,
            })
          }
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        Use these on cleared or disturbed ground, from seed grown in your region. Their details were
        compiled by AI, so confirm them with your nursery, and with a vet before animals graze them.
      </AppText>
    </>
  );
}
