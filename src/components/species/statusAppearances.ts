import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Globe from 'lucide-react-native/icons/globe';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/theme';
import type { NativeStatus } from '@domain/species/nativeStatus';
import type { ConservationStatus } from '@domain/species/species';

interface StatusAppearance {
  tone: Tone;
  icon: LucideIcon;
}

export const NATIVE_STATUS_APPEARANCES: Record<NativeStatus, StatusAppearance> = {
  native: { tone: 'green', icon: Leaf },
  likely_native: { tone: 'green', icon: Leaf },
  introduced: { tone: 'violet', icon: Globe },
  invasive: { tone: 'amber', icon: TriangleAlert },
  unknown: { tone: 'neutral', icon: CircleQuestionMark },
};

export function getConservationAppearance(status: ConservationStatus | null): StatusAppearance {
  if (status === null || status === 'DD') return { tone: 'neutral', icon: ShieldQuestionMark };
  if (status === 'LC') return { tone: 'blue', icon: ShieldCheck };
  return { tone: status === 'NT' ? 'gold' : 'red', icon: ShieldAlert };
}
