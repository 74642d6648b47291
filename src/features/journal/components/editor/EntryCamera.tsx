import { CameraViewfinder } from '@/components/capture/CameraViewfinder';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackButton } from '@/hooks/useBackButton';
import type { LibraryPhoto, Photo } from '@/platform/photos';
import { getCaptureValues, type Draft } from '@domain/journal/draft';

import type { RecordEditorState } from '../../hooks/useRecordEditor';
import { createPhotoMedia } from '../../services/recordMedia';

export function EntryCamera({
  editor,
  onClose,
}: {
  editor: RecordEditorState;
  onClose: () => void;
}) {
  const navigation = useAppNavigation();
  const isPhotoEntry = editor.draft.type === 'photo';
  const handleClose = isPhotoEntry && !editor.draft.media ? () => navigation.goBack() : onClose;
  useBackButton(handleClose);

  // A planting keeps its own time and position, whenever its photo was taken.
  function attachPhoto(photo: Photo, captureValues: Partial<Draft>) {
    void editor
      .attachMedia(createPhotoMedia(photo), photo.uri, isPhotoEntry ? captureValues : {})
      .then(onClose);
  }

  function handleCapture(photo: Photo) {
    attachPhoto(photo, getCaptureValues(Date.now()));
  }

  function handlePick({ takenAt, position, ...photo }: LibraryPhoto) {
    const location = position && { position, accuracyMeters: null };
    attachPhoto(photo, { takenAt, location, locatingSinceMs: null });
  }

  return (
    <CameraViewfinder
      rationale="Wildacre needs the camera to add photos to your journal."
      onClose={handleClose}
      onCapture={handleCapture}
      onPick={handlePick}
    />
  );
}
