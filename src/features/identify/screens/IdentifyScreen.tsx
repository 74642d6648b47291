import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';

import { CameraViewfinder } from '@/components/capture/CameraViewfinder';
import { SegmentedControl } from '@/components/ui';
import { createAudioMedia, createPhotoMedia } from '@/features/journal/services/recordMedia';
import { useFields } from '@/hooks/useFields';
import type { RootStackScreenProps } from '@/navigation/types';
import type { LibraryPhoto } from '@/platform/photos';
import type { IdentificationKind } from '@domain/identification/identification';
import { findContainingField } from '@domain/journal/fieldSuggestion';
import type { RecordMedia } from '@domain/journal/record';
import { toZonedTime } from '@domain/journal/zonedTime';

import { BirdCallRecorder } from '../components/BirdCallRecorder';
import { CaptureSiteButton } from '../components/CaptureSiteButton';
import { FramingGuide } from '../components/FramingGuide';
import { PhotoOriginSheet, type PhotoOrigin } from '../components/PhotoOriginSheet';
import { useCaptureSite } from '../hooks/useCaptureSite';

const MODE_OPTIONS = [
  { value: 'photo', label: 'Photo', icon: Camera },
  { value: 'audio', label: 'Bird call', icon: AudioLines },
] as const;

export function IdentifyScreen({ navigation }: RootStackScreenProps<'Identify'>) {
  const fields = useFields();
  const site = useCaptureSite();
  const [mode, setMode] = useState<IdentificationKind>('photo');
  const [photoWithoutOrigin, setPhotoWithoutOrigin] = useState<LibraryPhoto | null>(null);

  function identifyNewMedia(media: RecordMedia, uri: string) {
    const origin = { takenAt: toZonedTime(new Date()), fieldId: site.field?.id ?? null };
    const capture = { media, uri, ...origin, location: site.location };
    navigation.push('IdentifyCapture', { capture, isFromGallery: false });
  }

  function identifyGalleryPhoto(photo: LibraryPhoto, origin: PhotoOrigin) {
    const location = photo.position && { position: photo.position, accuracyMeters: null };
    const capture = { media: createPhotoMedia(photo), uri: photo.uri, ...origin, location };
    setPhotoWithoutOrigin(null);
    navigation.push('IdentifyCapture', { capture, isFromGallery: true });
  }

  // A gallery photo never gets the present time or position by default.
  function handlePick(photo: LibraryPhoto) {
    if (!photo.takenAt || !photo.position) return setPhotoWithoutOrigin(photo);
    const fieldId = findContainingField(fields, photo.position)?.id ?? null;
    identifyGalleryPhoto(photo, { takenAt: photo.takenAt, fieldId });
  }

  const frameProps = {
    onClose: () => navigation.goBack(),
    header: <CaptureSiteButton site={site} />,
    modeSwitch: (
      <SegmentedControl surface="dark" options={MODE_OPTIONS} value={mode} onChange={setMode} />
    ),
  };

  if (mode === 'audio') {
    return (
      <BirdCallRecorder
        {...frameProps}
        onRecord={recording => identifyNewMedia(createAudioMedia(recording), recording.uri)}
      />
    );
  }
  return (
    <>
      <CameraViewfinder
        {...frameProps}
        rationale="Wildacre needs the camera to photograph what you want to identify."
        onCapture={photo => identifyNewMedia(createPhotoMedia(photo), photo.uri)}
        onPick={handlePick}
      >
        <FramingGuide />
      </CameraViewfinder>
      {photoWithoutOrigin && (
        <PhotoOriginSheet
          photo={photoWithoutOrigin}
          onConfirm={origin => identifyGalleryPhoto(photoWithoutOrigin, origin)}
          onClose={() => setPhotoWithoutOrigin(null)}
        />
      )}
    </>
  );
}
