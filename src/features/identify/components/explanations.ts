import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EarOff from 'lucide-react-native/icons/ear-off';
import Feather from 'lucide-react-native/icons/feather';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ComponentProps } from 'react';

import { getUserMessage, isRefusal } from '@/api/errors';
import type { MessagePanel } from '@/components/ui';
import { IDENTIFICATION_REFUSALS } from '@domain/identification/contracts';
import type { Identification } from '@domain/identification/identification';
import { COMMON_REFUSALS } from '@domain/refusal';

/** Why an identification has no species to confirm. */
export type Explanation = Omit<ComponentProps<typeof MessagePanel>, 'children'>;

export const EXPLANATIONS = {
  offlineCapture: {
    icon: CloudOff,
    tone: 'amber',
    title: 'You’re offline',
    message:
      'Save this to your journal with its time and place, and identify it when you reconnect.',
  },
  offlineEntry: {
    icon: CloudOff,
    tone: 'amber',
    title: 'You’re offline',
    message: 'This entry is safe in your journal. You can identify it when you reconnect.',
  },
  noOrganism: {
    icon: ScanSearch,
    title: 'No organism found',
    message: 'Get closer, so that one plant, animal or fungus fills the frame.',
  },
  noMatch: {
    icon: ScanSearch,
    title: 'We couldn’t name this one',
    message: 'Try another angle that shows its flowers, leaves or markings.',
  },
  noBird: {
    icon: EarOff,
    title: 'No bird heard',
    message: 'Get closer, shield the microphone from wind, and record while the bird is calling.',
  },
  rejected: {
    icon: Feather,
    title: 'Still a mystery',
    message: 'No sighting was saved. A longer or closer recording often gives a better match.',
  },
} satisfies Record<string, Explanation>;

/** Returns false when an immediate retry would be refused again. */
export function isRetryableFailure(error: Error): boolean {
  const permanentRefusals = [
    ...Object.values(IDENTIFICATION_REFUSALS),
    COMMON_REFUSALS.notConfigured,
  ];
  return !permanentRefusals.some(refusal => isRefusal(error, refusal));
}

export function explainFailure(error: Error): Explanation {
  const message = getUserMessage(error);
  if (isRefusal(error, IDENTIFICATION_REFUSALS.dailyLimit)) {
    return { icon: Hourglass, tone: 'amber', title: 'That’s all for today', message };
  }
  return { icon: CircleAlert, tone: 'red', title: 'Couldn’t identify this', message };
}

export function explainEmptyResult({ kind, outcome }: Identification): Explanation {
  if (kind === 'audio') return EXPLANATIONS.noBird;
  return outcome === 'no_organism' ? EXPLANATIONS.noOrganism : EXPLANATIONS.noMatch;
}
