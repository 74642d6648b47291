import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { ActionButton, IconButton, Row } from '@/components/ui';
import { radii, spacing } from '@/theme';
import { isPlantingType } from '@domain/journal/record';

import type { RecordEditorState } from '../../hooks/useRecordEditor';
import { RecordPhoto } from '../RecordPhoto';

export function PhotoInput({
  editor,
  onOpenCamera,
}: {
  editor: RecordEditorState;
  onOpenCamera: () => void;
}) {
  const { type, original, seriesId, recordId } = editor.draft;
  const isOptional = isPlantingType(type);
  // A saved photo is evidence, and a repeat photo is taken over the earlier one.
  const isReplaceable = isOptional || (!original && seriesId === recordId);

  if (!editor.mediaLocator) {
    return <ActionButton label="Add a photo" variant="tint" icon={Camera} onPress={onOpenCamera} />;
  }
  return (
    <View>
      <RecordPhoto
        locator={editor.mediaLocator}
        accessibilityLabel="Your photo"
        style={styles.photo}
      />
      <Row style={styles.controls}>
        {isReplaceable && (
          <IconButton
            icon={Camera}
            label="Replace photo"
            variant="scrim"
            size={40}
            onPress={onOpenCamera}
          />
        )}
        {isOptional && (
          <IconButton
            icon={Trash}
            label="Remove photo"
            variant="scrim"
            size={40}
            onPress={() => editor.updateDraft({ media: null })}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
  controls: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
