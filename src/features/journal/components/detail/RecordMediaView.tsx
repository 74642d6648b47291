import Maximize from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, View } from 'react-native';

import { PlaybackBar } from '@/components/audio/PlaybackBar';
import { Card, IconButton } from '@/components/ui';
import { PhotoSeries } from '@/features/photoPoints/components/PhotoSeries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radii, spacing } from '@/theme';
import { getSeriesId } from '@domain/journal/photoPoint';
import { isPhoto } from '@domain/journal/record';

import type { JournalItem } from '../../services/journalItems';
import { RecordPhoto } from '../RecordPhoto';

export function RecordMediaView({ item }: { item: JournalItem }) {
  const { record, mediaLocator } = item;
  const { media } = record;
  const navigation = useAppNavigation();
  if (!media || !mediaLocator) return null;
  if (!isPhoto(media)) {
    return (
      <Card>
        <PlaybackBar
          locator={mediaLocator}
          durationMs={media.durationMs ?? 0}
          waveform={media.waveform}
        />
      </Card>
    );
  }

  const seriesId = getSeriesId(record);
  const photo = (
    <RecordPhoto
      locator={mediaLocator}
      accessibilityLabel="Photo of this entry"
      style={styles.photo}
    />
  );
  return (
    <View>
      {seriesId ? <PhotoSeries item={item} seriesId={seriesId} fallback={photo} /> : photo}
      <IconButton
        icon={Maximize}
        label="View the whole photo"
        variant="scrim"
        size={40}
        onPress={() => navigation.navigate('JournalPhoto', { recordId: record.id })}
        style={styles.expandButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 5 / 4, borderRadius: radii.card },
  expandButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
