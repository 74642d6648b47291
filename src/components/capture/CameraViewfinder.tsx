import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/hooks/useDependencies';
import { useIsScreenActive } from '@/hooks/useIsForeground';
import { usePermission } from '@/hooks/usePermission';
import type { CameraHandle, LibraryPhoto, Photo } from '@/platform/photos';

import { PermissionExplainer } from '../PermissionGate';
import { ActionButton, MessagePanel, showToast } from '../ui';
import { CaptureControl } from './CaptureControl';
import { CaptureLayout, type CaptureFrameProps } from './CaptureLayout';
import { CaptureMessageCard } from './CaptureMessageCard';
import { ShutterRelease } from './ShutterRelease';
import { ViewfinderScrim } from './ViewfinderScrim';

interface CameraViewfinderProps extends CaptureFrameProps {
  /** Tells the user why this screen needs the camera. */
  rationale: string;
  /** Covers the whole camera image and receives no touches. */
  overlay?: ReactNode;
  /** Fills the space between the header and the controls while the camera runs. */
  children?: ReactNode;
  onCapture: (photo: Photo) => void;
  /** Omit it to hide the gallery. */
  onPick?: (photo: LibraryPhoto) => void;
}

/** A full-screen camera with its shutter, gallery, flash, and denied and unavailable states. */
export function CameraViewfinder({
  rationale,
  overlay,
  children,
  onCapture,
  onPick,
  ...frameProps
}: CameraViewfinderProps) {
  const { CameraView, photoLibrary } = useDevice();
  const permission = usePermission('camera');
  const isScreenActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto({ isFlashOn }),
    onError: () => showToast('The photo couldn’t be taken. Try again.', 'error'),
  });
  const pick = useMutation({
    mutationFn: () => photoLibrary.pickPhoto(),
    onError: () => showToast('That photo couldn’t be opened. Try another.', 'error'),
  });
  // A callback passed to `mutate` is skipped once the screen has closed.
  const handleCapture = () =>
    capture.mutate(undefined, { onSuccess: photo => photo && onCapture(photo) });
  const handlePick = () => pick.mutate(undefined, { onSuccess: photo => photo && onPick?.(photo) });

  if (permission !== 'granted' || hasCameraFailed) {
    const galleryButton = onPick && (
      <ActionButton
        label="Choose from gallery"
        variant="outline"
        icon={Images}
        onPress={handlePick}
      />
    );
    return (
      <CaptureLayout {...frameProps} background={null}>
        <CaptureMessageCard>
          {permission === 'denied' && (
            <PermissionExplainer kind="camera" rationale={rationale}>
              {galleryButton}
            </PermissionExplainer>
          )}
          {permission === 'granted' && (
            <MessagePanel
              icon={CameraOff}
              tone="amber"
              title="The camera didn’t start"
              message="Another app may be using it."
            >
              <ActionButton label="Try again" onPress={() => setHasCameraFailed(false)} />
              {galleryButton}
            </MessagePanel>
          )}
        </CaptureMessageCard>
      </CaptureLayout>
    );
  }

  return (
    <CaptureLayout
      {...frameProps}
      background={
        <>
          <CameraView
            ref={cameraRef}
            isActive={isScreenActive}
            onError={() => setHasCameraFailed(true)}
          />
          <View style={styles.overlay}>
            {overlay}
            <ViewfinderScrim />
          </View>
        </>
      }
      leadingControl={
        onPick && <CaptureControl icon={Images} label="Gallery" onPress={handlePick} />
      }
      mainControl={
        <ShutterRelease isBusy={capture.isPending || pick.isPending} onPress={handleCapture} />
      }
      trailingControl={
        <CaptureControl
          icon={isFlashOn ? Zap : ZapOff}
          label={isFlashOn ? 'Flash on' : 'Flash off'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
    >
      {children}
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
