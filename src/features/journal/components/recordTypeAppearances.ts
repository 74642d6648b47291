import type { LucideIcon } from 'lucide-react-native';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Sprout from 'lucide-react-native/icons/sprout';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wheat from 'lucide-react-native/icons/wheat';

import type { Tone } from '@/theme';
import type { RecordType } from '@domain/journal/record';

export const RECORD_TYPE_APPEARANCES: Record<RecordType, { icon: LucideIcon; tone: Tone }> = {
  note: { icon: StickyNote, tone: 'neutral' },
  photo: { icon: Camera, tone: 'violet' },
  audio: { icon: Mic, tone: 'blue' },
  planting: { icon: Sprout, tone: 'green' },
  cover_crop: { icon: Wheat, tone: 'gold' },
  sighting: { icon: Binoculars, tone: 'green' },
};
