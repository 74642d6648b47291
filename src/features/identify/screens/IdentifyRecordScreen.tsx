import { ScreenLayout } from '@/components/ui';
import { MissingRecordPanel } from '@/features/journal/components/MissingRecordPanel';
import { RecordGate } from '@/features/journal/components/RecordGate';
import { useSaveCapture } from '@/features/journal/hooks/useSaveCapture';
import type { JournalItem } from '@/features/journal/services/journalItems';
import type { RootStackScreenProps } from '@/navigation/types';

import { IdentificationFlow } from '../components/IdentificationFlow';

function RecordIdentification({ item }: { item: JournalItem }) {
  const { convertToSighting } = useSaveCapture();
  const { record, mediaLocator } = item;

  if (!record.media || !mediaLocator) {
    return (
      <ScreenLayout title="Identify">
        <MissingRecordPanel />
      </ScreenLayout>
    );
  }
  return (
    <IdentificationFlow
      subject={{ ...record, media: record.media, locator: mediaLocator }}
      saveSighting={(identification, candidate) =>
        convertToSighting(item, identification, candidate)
      }
    />
  );
}

export function IdentifyRecordScreen({ route }: RootStackScreenProps<'IdentifyRecord'>) {
  return (
    <RecordGate recordId={route.params.recordId}>
      {item => <RecordIdentification item={item} />}
    </RecordGate>
  );
}
