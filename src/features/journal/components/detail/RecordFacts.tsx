import Calendar from 'lucide-react-native/icons/calendar';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconTile, ListRow } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useField } from '@/hooks/useFields';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { useUser } from '@/hooks/useUser';
import { radii, spacing } from '@/theme';
import { describeAccuracy, formatCoordinates } from '@domain/journal/labels';
import type { JournalRecord } from '@domain/journal/record';
import { formatLocalDate, getLocalTime, getUtcOffset } from '@domain/journal/zonedTime';

import { PositionMap } from '../PositionMap';

function AuthorRow({ userId }: { userId: string }) {
  const navigation = useAppNavigation();
  const author = useUser(userId).data;
  if (!author) return null;
  return (
    <>
      <ListRow
        title={author.displayName}
        subtitle="Added this entry"
        leading={<UserAvatar user={author} />}
        onPress={() => navigation.navigate('PublicProfile', { userId })}
      />
      <Divider />
    </>
  );
}

/** The author, time, field and position of `record`. */
export function RecordFacts({
  record,
  isAuthorShown,
}: {
  record: JournalRecord;
  isAuthorShown: boolean;
}) {
  const { takenAt, location } = record;
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const field = useField(record.fieldId);

  return (
    <Card padding="rows">
      {isAuthorShown && <AuthorRow userId={record.userId} />}
      <ListRow
        title={formatLocalDate(takenAt, 'EEEE d MMMM yyyy')}
        subtitle={`${getLocalTime(takenAt)} local time (UTC${getUtcOffset(takenAt)})`}
        leading={<IconTile icon={Calendar} />}
      />
      <Divider />
      {field ? (
        <ListRow
          title={field.name}
          subtitle="Field"
          leading={<IconTile icon={MapIcon} />}
          onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
        />
      ) : (
        <ListRow title="No field" leading={<IconTile icon={MapIcon} tone="neutral" />} />
      )}
      <Divider />
      {location ? (
        <>
          <ListRow
            title={formatCoordinates(location.position)}
            subtitle={describeAccuracy(location, unitSystem)}
            leading={<IconTile icon={MapPin} />}
          />
          <PositionMap
            key={location.position.join()}
            field={field}
            position={location.position}
            // The overlay receives the touches, so a drag scrolls the screen instead of the map.
            renderControls={() => <View collapsable={false} style={StyleSheet.absoluteFill} />}
            style={styles.map}
          />
        </>
      ) : (
        <ListRow title="No location" leading={<IconTile icon={MapPinOff} tone="neutral" />} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, marginBottom: spacing.md, borderRadius: radii.control },
});
