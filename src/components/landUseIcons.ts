import type { LucideIcon } from 'lucide-react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import Trees from 'lucide-react-native/icons/trees';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wheat from 'lucide-react-native/icons/wheat';

import type { LandUse } from '@domain/scores/landUse';

export const LAND_USE_ICONS: Record<LandUse, LucideIcon> = {
  regenerative_agriculture: Wheat,
  reforestation: Trees,
  pollinator_habitat: Flower2,
  renewable_energy: Sun,
  habitat_protection: ShieldCheck,
  riparian_restoration: Waves,
};
