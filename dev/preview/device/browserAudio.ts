import type { AudioPlayer, AudioRecorder, RecordingProfile } from '@/platform/audio';
import { SECOND_MS } from '@domain/time';

import { buildSampleWav, getSampleLevel } from '../../samples/sampleAudio';
import { getSwitches } from '../switches';
import { readBlob } from './browserFiles';

const PROGRESS_INTERVAL_MS = 100;

let session: { profile: RecordingProfile; startedAtMs: number; timer: number } | null = null;

/** Records a synthetic sound, so the preview needs no microphone. */
export const sampleAudioRecorder: AudioRecorder = {
  start(profile, onProgress) {
    const startedAtMs = Date.now();
    const timer = window.setInterval(() => {
      const durationMs = Date.now() - startedAtMs;
      onProgress({ durationMs, level: getSampleLevel(profile, startedAtMs, durationMs) });
    }, PROGRESS_INTERVAL_MS);
    session = { profile, startedAtMs, timer };
    return Promise.resolve();
  },
  stop() {
    if (!session) return Promise.reject(new Error('stop was called before start'));
    const { profile, startedAtMs, timer } = session;
    window.clearInterval(timer);
    session = null;
    if (!getSwitches().recorder) return Promise.reject(new Error('The recorder switch is off'));
    const bytes = buildSampleWav(profile, startedAtMs, Date.now() - startedAtMs);
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
    return Promise.resolve({ uri, mimeType: 'audio/wav', sizeBytes: bytes.length });
  },
};

const preloadedUriByUrl = new Map<string, string>();

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  const pause = () => Promise.resolve(audio.pause());
  return {
    play(uri, { onProgress, onEnd }) {
      audio.src = preloadedUriByUrl.get(uri) ?? uri;
      audio.ontimeupdate = () => onProgress(audio.currentTime * SECOND_MS);
      audio.onended = onEnd;
      return audio.play();
    },
    pause,
    resume: () => audio.play(),
    stop() {
      audio.ontimeupdate = null;
      return pause();
    },
    async preload(url) {
      preloadedUriByUrl.set(url, URL.createObjectURL(await readBlob(url)));
    },
  };
}
