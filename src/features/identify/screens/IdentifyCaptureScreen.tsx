import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/ui';
import { useSaveCapture } from '@/features/journal/hooks/useSaveCapture';
import { useDependencies } from '@/hooks/useDependencies';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RootStackScreenProps } from '@/navigation/types';
import { isPhoto } from '@domain/journal/record';

import { IdentificationFlow } from '../components/IdentificationFlow';
import { useRefinedCapture } from '../hooks/useRefinedCapture';

export function IdentifyCaptureScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'IdentifyCapture'>) {
  const { mediaStore } = useDependencies();
  const { saveEntry, saveSighting } = useSaveCapture();
  const capture = useRefinedCapture(params.capture, !params.isFromGallery);

  // A failure needs no message: the server deletes unused uploads after a week.
  const deleteUpload = useMutation({ mutationFn: () => mediaStore.delete(capture.media.id) });
  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: true,
    title: isPhoto(capture.media) ? 'Discard this photo?' : 'Discard this recording?',
    message: 'It hasn’t been saved to your journal.',
    cancelLabel: 'Keep it',
    onDiscard: () => deleteUpload.mutate(),
  });

  const entrySave = useMutation({
    mutationFn: saveEntry,
    onError: showErrorToast,
    onSuccess: () => showToast('Saved to your journal to identify later'),
  });

  function returnToCamera() {
    allowLeaving();
    navigation.goBack();
  }

  function saveToJournal() {
    if (entrySave.isIdle || entrySave.isError)
      entrySave.mutate(capture, { onSuccess: returnToCamera });
  }

  function retake() {
    deleteUpload.mutate();
    returnToCamera();
  }

  return (
    <IdentificationFlow
      subject={{ ...capture, locator: { uri: capture.uri } }}
      saveSighting={(identification, candidate) =>
        saveSighting(capture, identification, candidate).then(allowLeaving)
      }
      captureActions={{ saveToJournal, retake }}
    />
  );
}
