import Droplets from 'lucide-react-native/icons/droplets';
import Waves from 'lucide-react-native/icons/waves-horizontal';

import { AppText, IconTile, ListRow } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import {
  formatWaterDistance,
  listWaterFeatures,
  summarizeWater,
  WATER_TYPE_LABELS,
} from '@domain/snapshots/presentation/water';

import { RowSection } from '../components/DetailSection';
import { FactTiles } from '../components/FactTiles';
import type { KindViews, PayloadProps } from './kindViews';

function WaterFactTiles({ payload }: PayloadProps<'water'>) {
  return <FactTiles facts={summarizeWater(payload, useUnitSystem()).facts} />;
}

function WaterFeatures({ payload }: PayloadProps<'water'>) {
  const unitSystem = useUnitSystem();
  const features = listWaterFeatures(payload);
  if (features.length === 0) return null;
  return (
    <RowSection title="Nearest of each kind">
      {features.map(({ type, name, distanceMeters }) => (
        <ListRow
          key={type}
          title={WATER_TYPE_LABELS[type]}
          subtitle={name ?? 'No name on the map'}
          leading={
            <IconTile icon={type === 'lake' || type === 'wetland' ? Droplets : Waves} tone="blue" />
          }
          trailing={
            <AppText variant="smallStrong">
              {formatWaterDistance(distanceMeters, unitSystem)}
            </AppText>
          }
        />
      ))}
    </RowSection>
  );
}

export const WATER_VIEWS: KindViews<'water'> = {
  CardGraphic: WaterFactTiles,
  DetailGraphic: WaterFactTiles,
  Sections: WaterFeatures,
};
