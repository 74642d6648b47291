import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CaptureLayout } from '@/components/capture/CaptureLayout';
import { ActionButton, AppText, Column } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useField, useFields } from '@/hooks/useFields';
import { radii } from '@/theme';
import { wrapPosition } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { getDraftFieldId } from '@domain/journal/draftContent';

import type { RecordEditorState } from '../../hooks/useRecordEditor';
import { PositionMap } from '../PositionMap';

export function LocationPicker({
  editor: { draft, updateDraft },
  onClose,
}: {
  editor: RecordEditorState;
  onClose: () => void;
}) {
  const fields = useFields();
  const field = useField(getDraftFieldId(draft, fields) ?? fields[0]?.id);
  const [position, setPosition] = useState<Position | null>(null);
  useBackButton(onClose);

  function handleConfirm() {
    updateDraft({
      location: position && { position, accuracyMeters: null },
      locatingSinceMs: null,
    });
    onClose();
  }

  return (
    <CaptureLayout
      background={null}
      header={
        <AppText variant="heading" color="textOnDark" role="heading">
          Where was this?
        </AppText>
      }
      onClose={onClose}
    >
      <Column flex={1} gap="md">
        <PositionMap
          field={field}
          position={position ?? draft.location?.position ?? null}
          onPress={pressedPosition => setPosition(wrapPosition(pressedPosition))}
          style={styles.map}
        />
        <ActionButton
          label={position ? 'Use this location' : 'Tap the map to place the pin'}
          isDisabled={!position}
          onPress={handleConfirm}
        />
      </Column>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radii.card },
});
