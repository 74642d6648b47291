import { Image, StyleSheet } from 'react-native';

import { CaptureLayout } from '@/components/capture/CaptureLayout';
import { AppText, Column } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import type { RootStackScreenProps } from '@/navigation/types';
import { summarizeRecord } from '@domain/journal/labels';

import { RecordGate } from '../components/RecordGate';
import { useRecordMediaLocator } from '../hooks/useRecordMediaLocator';
import type { JournalItem } from '../services/journalItems';

function UncroppedPhoto({ item }: { item: JournalItem }) {
  const uri = useMediaUrl(useRecordMediaLocator(item));
  const isOnline = useIsOnline();
  if (uri === undefined) {
    return (
      <Column flex={1} align="center" justify="center">
        <AppText color="textOnDark">
          {isOnline ? 'Loading the photo…' : 'Reconnect to see this photo.'}
        </AppText>
      </Column>
    );
  }
  return (
    <Image
      source={{ uri }}
      aria-label={summarizeRecord(item.record).title}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function RecordPhotoScreen({ route, navigation }: RootStackScreenProps<'JournalPhoto'>) {
  return (
    <RecordGate recordId={route.params.recordId}>
      {item => (
        <CaptureLayout
          background={<UncroppedPhoto item={item} />}
          onClose={() => navigation.goBack()}
        >
          {null}
        </CaptureLayout>
      )}
    </RecordGate>
  );
}
