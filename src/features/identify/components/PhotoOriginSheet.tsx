import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import {
  ActionButton,
  AppText,
  ChoiceChip,
  Column,
  IconTile,
  ListRow,
  OptionSheet,
  Row,
  Sheet,
} from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import { useFields } from '@/hooks/useFields';
import { useNowMs } from '@/hooks/useNowMs';
import type { LibraryPhoto } from '@/platform/photos';
import { radii, spacing } from '@/theme';
import { findContainingField } from '@domain/journal/fieldSuggestion';
import { formatLocalDate, toZonedTime } from '@domain/journal/zonedTime';

const MAX_FIELD_CHIP_COUNT = 5;

export interface PhotoOrigin {
  takenAt: string;
  fieldId: string | null;
}

interface PhotoOriginSheetProps {
  photo: LibraryPhoto;
  onConfirm: (origin: PhotoOrigin) => void;
  onClose: () => void;
}

/** Asks for the date and field of a gallery photo whose EXIF data lacks its time or position. */
export function PhotoOriginSheet({ photo, onConfirm, onClose }: PhotoOriginSheetProps) {
  const { DatePicker } = useDevice();
  const fields = useFields();
  const nowMs = useNowMs();
  const containingField = photo.position && findContainingField(fields, photo.position);
  const [takenAt, setTakenAt] = useState(photo.takenAt ?? toZonedTime(nowMs));
  const [fieldId, setFieldId] = useState(containingField?.id ?? null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [isPickingField, setIsPickingField] = useState(false);
  const chipFields = fields.filter(
    ({ id }, index) => index < MAX_FIELD_CHIP_COUNT || id === fieldId,
  );

  function handleDateConfirm(date: Date) {
    setTakenAt(toZonedTime(date));
    setIsPickingDate(false);
  }

  if (isPickingDate) {
    return (
      <DatePicker
        mode="date"
        value={new Date(takenAt)}
        maximumDate={new Date(nowMs)}
        onConfirm={handleDateConfirm}
        onCancel={() => setIsPickingDate(false)}
      />
    );
  }
  if (isPickingField) {
    const options = fields.map(({ id, name }) => ({
      label: name,
      isSelected: id === fieldId,
      onSelect: () => setFieldId(id),
    }));
    return <OptionSheet title="Field" options={options} onClose={() => setIsPickingField(false)} />;
  }
  return (
    <Sheet
      title="When and where?"
      leading={<MediaImage locator={photo} style={styles.thumbnail} />}
      onClose={onClose}
    >
      <ListRow
        title={formatLocalDate(takenAt)}
        subtitle={photo.takenAt ? 'The day you took it' : 'This photo has no date. Is this right?'}
        leading={<IconTile icon={CalendarDays} tone={photo.takenAt ? 'green' : 'amber'} />}
        onPress={() => setIsPickingDate(true)}
      />
      <Column gap="xs">
        {!photo.position && (
          <AppText color="textSecondary">
            This photo has no location, so it’s saved without one.
            {fields.length > 0 && ' Choose a field to see whether the species is native there.'}
          </AppText>
        )}
        {fields.length > 0 && (
          <Row wrap style={styles.chips}>
            {[{ id: null, name: 'No field' }, ...chipFields].map(({ id, name }) => (
              <ChoiceChip
                key={id ?? 'none'}
                label={name}
                isSelected={id === fieldId}
                onPress={() => setFieldId(id)}
              />
            ))}
            {chipFields.length < fields.length && (
              <ChoiceChip
                label="More fields"
                trailingIcon={ChevronDown}
                onPress={() => setIsPickingField(true)}
              />
            )}
          </Row>
        )}
      </Column>
      <ActionButton label="Identify this photo" onPress={() => onConfirm({ takenAt, fieldId })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.control },
  chips: { columnGap: spacing.sm },
});
