import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { callFunction } from '@/api/callFunction';
import { showErrorToast } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import { setAvatarContract } from '@domain/accounts/user';

/** A mutation that lets the user pick a photo and makes it their avatar. */
export function useAvatarChange() {
  const { backend, device, mediaStore } = useDependencies();
  return useMutation({
    async mutationFn() {
      const photo = await device.photoLibrary.pickPhoto();
      if (!photo) return;
      const mediaId = createUuid();
      await mediaStore.put(
        { id: mediaId, mimeType: 'image/jpeg', sizeBytes: photo.sizeBytes, durationMs: null },
        photo.uri,
      );
      await callFunction(backend, setAvatarContract, { mediaId });
    },
    onError: showErrorToast,
  });
}
