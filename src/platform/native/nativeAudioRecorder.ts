import { CachesDirectoryPath, stat } from 'react-native-fs';
import { AudioSourceAndroidType, createSound, type AudioSet } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';

import { clamp } from '@domain/math';
import { SECOND_MS } from '@domain/time';

import type { AudioRecorder, RecordingProfile } from '../audio';
import { toFilePath } from './fileUris';

const METERING_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;
const PROGRESS_TIMEOUT_MS = 3 * SECOND_MS;

// Ten minutes at 64 kbit/s are 4.8 MB, within the media size limit.
const AUDIO_SETTINGS: Record<RecordingProfile, AudioSet> = {
  speech: { AudioChannels: 1, AudioSamplingRate: 44_100, AudioEncodingBitRate: 64_000 },
  wildlife: {
    AudioChannels: 1,
    AudioSamplingRate: 48_000,
    AudioEncodingBitRate: 128_000,
    AVModeIOS: 'measurement',
    AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  },
};

/**
 * Rejects when `sound` is not recording. The library has no interruption event, and on iOS its
 * progress reports stop both during a phone call and while the user scrolls.
 */
async function requireActiveRecording(sound: ReturnType<typeof createSound>): Promise<void> {
  // `pauseRecorder` is the library's only check of the recorder's state that cannot restart it.
  await sound.pauseRecorder();
  await sound.resumeRecorder();
}

export function createNativeAudioRecorder(): AudioRecorder {
  let stopSession: (() => Promise<string>) | null = null;

  return {
    async start(profile, onProgress, onInterruption) {
      const sound = createSound();
      let progressTimer: ReturnType<typeof setTimeout> | undefined;
      const handleProgressTimeout = () => void requireActiveRecording(sound).catch(onInterruption);
      sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) => {
        clearTimeout(progressTimer);
        progressTimer = setTimeout(handleProgressTimeout, PROGRESS_TIMEOUT_MS);
        onProgress({
          durationMs: currentPosition,
          level: clamp(1 - currentMetering / SILENCE_DECIBELS, 0, 1),
        });
      });

      const filePath = `${CachesDirectoryPath}/${createUuid()}.m4a`;
      const startup = sound.startRecorder(filePath, AUDIO_SETTINGS[profile], true);
      stopSession = async () => {
        sound.removeRecordBackListener();
        clearTimeout(progressTimer);
        // Stopping before the start has finished would leave the microphone on.
        await startup;
        return sound.stopRecorder();
      };
      await startup;
    },

    async stop() {
      if (!stopSession) throw new Error('stop was called before start');
      const uri = await stopSession();
      // Some Android phones report success without having written any audio.
      const { size } = await stat(toFilePath(uri));
      if (size === 0) throw new Error('The recording file is empty');
      return { uri, mimeType: 'audio/mp4', sizeBytes: size };
    },
  };
}
