import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { CaptureLayout } from '@/components/capture/CaptureLayout';
import { ActionButton, AppText, Column, IconTile } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaUrlQuery } from '@/hooks/useMediaUrl';
import type { RootStackScreenProps } from '@/navigation/types';
import { summarizeRecord } from '@domain/journal/labels';

import { RecordGate } from '../components/RecordGate';
import { useCachedLocator } from '../hooks/useCachedLocator';
import type { JournalItem } from '../services/journalItems';

function PhotoStatus({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const onlineMessage = hasFailed ? 'This photo couldn’t be loaded.' : 'Loading the photo…';
  return (
    <Column flex={1} align="center" justify="center" gap="md">
      <IconTile icon={isOnline ? ImageIcon : CloudOff} size={64} shape="circle" />
      <AppText variant="body" color="textOnDark">
        {isOnline ? onlineMessage : 'Reconnect to see this photo.'}
      </AppText>
      {isOnline && hasFailed && (
        <ActionButton label="Retry" variant="tint" icon={RefreshCw} onPress={onRetry} />
      )}
    </Column>
  );
}

function PhotoViewer({ item, onClose }: { item: JournalItem; onClose: () => void }) {
  const { uri, isError, refetch } = useMediaUrlQuery(useCachedLocator(item.mediaLocator));
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isImageShown = uri !== undefined && uri !== failedUri;

  function handleRetry() {
    setFailedUri(null);
    refetch();
  }

  return (
    <CaptureLayout
      background={
        isImageShown && (
          <Image
            source={{ uri }}
            aria-label={summarizeRecord(item.record).title}
            resizeMode="contain"
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      onClose={onClose}
    >
      {!isImageShown && (
        <PhotoStatus hasFailed={isError || uri === failedUri} onRetry={handleRetry} />
      )}
    </CaptureLayout>
  );
}

export function RecordPhotoScreen({ route, navigation }: RootStackScreenProps<'JournalPhoto'>) {
  return (
    <RecordGate recordId={route.params.recordId}>
      {item => <PhotoViewer item={item} onClose={() => navigation.goBack()} />}
    </RecordGate>
  );
}
