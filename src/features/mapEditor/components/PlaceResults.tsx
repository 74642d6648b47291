import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getUserMessage } from '@/api/errors';
import { AppText, Card, Divider, IconButton, IconTile, ListRow } from '@/components/ui';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { shadows, spacing } from '@/theme';
import type { PlaceMatch } from '@domain/fields/placeSearch';

interface PlaceResultsProps {
  places: PlaceMatch[];
  onSelect: (place: PlaceMatch) => void;
}

export function PlaceResults({ places, onSelect }: PlaceResultsProps) {
  return (
    <Card padding="rows" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {places.length === 0 && (
          <ListRow
            title="No place found"
            subtitle={'Try a nearby town, or coordinates such as 42.1,\u00A0-93.52.'}
            leading={<IconTile icon={SearchX} tone="neutral" size={36} />}
          />
        )}
        {places.map((place, index) => (
          <Fragment key={index}>
            <ListRow
              title={place.name}
              subtitle={place.address}
              leading={<IconTile icon={MapPin} size={36} />}
              trailing={null}
              onPress={() => onSelect(place)}
            />
            <Divider />
          </Fragment>
        ))}
      </ScrollView>
      {places.length > 0 && (
        <AppText variant="caption" color="textMuted" style={styles.credit}>
          © OpenStreetMap contributors
        </AppText>
      )}
    </Card>
  );
}

export function PlaceSearchError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const message = getUserMessage(error);
  useVoiceOverAnnouncement(message);
  return (
    <Card padding="rows" style={styles.card}>
      <View aria-live="polite">
        <ListRow
          title="Couldn’t search"
          subtitle={message}
          leading={<IconTile icon={CircleAlert} tone="red" size={36} />}
          trailing={
            <IconButton icon={RefreshCw} label="Retry" variant="tint" size={36} onPress={onRetry} />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, boxShadow: shadows.floating },
  credit: { paddingVertical: spacing.sm },
});
