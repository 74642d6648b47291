import type { RootStackScreenProps } from '@/navigation/types';

import { RecordDetail } from '../components/detail/RecordDetail';
import { RecordGate } from '../components/RecordGate';

export function RecordScreen({ route }: RootStackScreenProps<'JournalRecord'>) {
  return (
    <RecordGate recordId={route.params.recordId}>{item => <RecordDetail item={item} />}</RecordGate>
  );
}
