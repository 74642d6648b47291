import type {
  AudioPlayer,
  AudioRecorder,
  RecordingProfile,
  RecordingProgress,
} from '@/platform/audio';
import { buildSampleWav, getSampleLevel } from '@dev/samples/sampleAudio';

import type { FakeFileStore } from './fakeFiles';

const PROGRESS_INTERVAL_MS = 100;

export interface FakeAudioRecorder extends AudioRecorder {
  /** Reports `elapsedMs` more of the running recording at once. Call it inside `act`. */
  advanceTime: (elapsedMs: number) => void;
  /** Reports an interruption, such as a phone call. Call it inside `act`. */
  interruptRecording: () => void;
  isRecording: () => boolean;
  /** Makes `stop` reject, as it does when the phone wrote no file. */
  isFileMissing: boolean;
}

interface RecordingSession {
  profile: RecordingProfile;
  onProgress: (progress: RecordingProgress) => void;
  onInterruption: () => void;
  durationMs: number;
  seed: number;
}

export function createFakeAudioRecorder(files: FakeFileStore): FakeAudioRecorder {
  let session: RecordingSession | null = null;
  let recordingCount = 0;

  const recorder: FakeAudioRecorder = {
    isFileMissing: false,
    isRecording: () => session !== null,
    interruptRecording: () => session?.onInterruption(),
    start(profile, onProgress, onInterruption) {
      session = { profile, onProgress, onInterruption, durationMs: 0, seed: recordingCount++ };
      return Promise.resolve();
    },
    advanceTime(elapsedMs) {
      if (!session) throw new Error('advanceTime was called before start');
      const endMs = session.durationMs + elapsedMs;
      while (session.durationMs < endMs) {
        session.durationMs += PROGRESS_INTERVAL_MS;
        const { profile, seed, durationMs } = session;
        session.onProgress({ durationMs, level: getSampleLevel(profile, seed, durationMs) });
      }
    },
    stop() {
      const bytes = session && buildSampleWav(session.profile, session.seed, session.durationMs);
      session = null;
      if (!bytes || recorder.isFileMissing)
        return Promise.reject(new Error('Recording has no file'));
      const uri = files.writeTemporaryFile(bytes);
      return Promise.resolve({ uri, mimeType: 'audio/wav', sizeBytes: bytes.length });
    },
  };
  return recorder;
}

export function createFakeAudioOutput() {
  const playingUris = new Map<AudioPlayer, string>();
  const preloadedUrls: string[] = [];

  function createAudioPlayer(): AudioPlayer {
    let loadedUri = '';
    const player: AudioPlayer = {
      play(uri) {
        loadedUri = uri;
        return player.resume();
      },
      resume: () => Promise.resolve(void playingUris.set(player, loadedUri)),
      pause: () => Promise.resolve(void playingUris.delete(player)),
      stop: () => player.pause(),
      preload: url => Promise.resolve(void preloadedUrls.push(url)),
    };
    return player;
  }

  return { createAudioPlayer, preloadedUrls, listPlayingUris: () => [...playingUris.values()] };
}
