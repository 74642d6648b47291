import Footprints from 'lucide-react-native/icons/footprints';
import Sprout from 'lucide-react-native/icons/sprout';
import Tractor from 'lucide-react-native/icons/tractor';
import Trees from 'lucide-react-native/icons/trees';

import type { PlaceCategory } from '@domain/explore/places';

export const PLACE_APPEARANCES = {
  park: { icon: Trees, pinIcon: 'trees', tone: 'green' },
  trail: { icon: Footprints, pinIcon: 'footprints', tone: 'blue' },
  garden: { icon: Sprout, pinIcon: 'sprout', tone: 'violet' },
  farm: { icon: Tractor, pinIcon: 'tractor', tone: 'amber' },
} as const satisfies Record<PlaceCategory, object>;
