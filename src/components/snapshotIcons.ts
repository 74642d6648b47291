import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Earth from 'lucide-react-native/icons/earth';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Shovel from 'lucide-react-native/icons/shovel';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { SnapshotKind } from '@domain/snapshots/payloads';

export const SNAPSHOT_ICONS: Record<SnapshotKind, LucideIcon> = {
  vegetation: Sprout,
  drought: ThermometerSun,
  fire: Flame,
  occurrences: Bird,
  landcover: Layers,
  solar: Sun,
  air: Wind,
  soil: Shovel,
  water: Waves,
  terrain: Mountain,
  ecoregion: Earth,
};
