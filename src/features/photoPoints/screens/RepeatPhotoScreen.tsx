import { RecordGate } from '@/features/journal/components/RecordGate';
import type { RootStackScreenProps } from '@/navigation/types';

import { RepeatCamera } from '../components/RepeatCamera';

export function RepeatPhotoScreen({ route }: RootStackScreenProps<'RepeatPhoto'>) {
  return (
    <RecordGate recordId={route.params.recordId}>{item => <RepeatCamera item={item} />}</RecordGate>
  );
}
