import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { SECOND_MS } from '@domain/time';

import type { CameraViewProps } from '../photos';
import { encodePhoto } from './encodePhoto';

/** `useCameraDevice` returns undefined both while it loads and when there is no camera. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 5 * SECOND_MS;

export function NativeCameraView({ ref, isActive, onError }: CameraViewProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.QHD_4_3 });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const photo = await photoOutput.capturePhoto({ flashMode }, {});
      try {
        return await encodePhoto(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  const reportMissingDevice = useEffectEvent(() => onError(new Error('No back camera was found')));
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(reportMissingDevice, DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) return null;
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
