import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sprout from 'lucide-react-native/icons/sprout';

import { IconTile, ListRow } from '@/components/ui';
import { RowSection } from '@/features/landData/components/DetailSection';

const SECTIONS = [
  { icon: Layers, title: 'The land', subtitle: 'Boundary, data cards and scores' },
  { icon: ListChecks, title: 'Plan progress', subtitle: 'Tasks, with their practice codes' },
  {
    icon: Sprout,
    title: 'Plantings, cover crops and species',
    subtitle: 'Locations of at-risk species are withheld',
  },
  {
    icon: Images,
    title: 'Before and after',
    subtitle: 'Repeated photos, with dates and coordinates',
  },
];

export function ReportContents() {
  return (
    <RowSection title="What’s inside">
      {SECTIONS.map(({ icon, title, subtitle }) => (
        <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
      ))}
    </RowSection>
  );
}
