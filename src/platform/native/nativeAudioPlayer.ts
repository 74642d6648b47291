import { CachesDirectoryPath, exists } from 'react-native-fs';
import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer } from '../audio';
import { toFilePath } from './fileUris';
import { downloadToPath } from './nativeFileStore';

const POSITION_REPORT_INTERVAL_SECONDS = 0.2;

const downloadByPath = new Map<string, Promise<void>>();

async function downloadIfMissing(url: string, filePath: string): Promise<void> {
  if (!(await exists(filePath))) await downloadToPath(url, filePath);
}

// On iOS the library reports neither progress nor the end of a URL, so only local files are played.
async function resolveLocalPath(uri: string): Promise<string> {
  if (!uri.startsWith('http')) return toFilePath(uri);

  // The last path segment is the media id; the query string differs with each signature.
  const filePath = `${CachesDirectoryPath}/${uri.replace(/\?.*/, '').replace(/.*\//, '')}.m4a`;
  const download =
    downloadByPath.get(filePath) ??
    downloadIfMissing(uri, filePath).finally(() => downloadByPath.delete(filePath));
  downloadByPath.set(filePath, download);
  await download;
  return filePath;
}

export function createNativeAudioPlayer(): AudioPlayer {
  let currentSound: ReturnType<typeof createSound> | null = null;

  return {
    async play(uri, { onProgress, onEnd }) {
      const sound = createSound();
      currentSound = sound;
      const filePath = await resolveLocalPath(uri);
      if (currentSound !== sound) return;

      sound.setSubscriptionDuration(POSITION_REPORT_INTERVAL_SECONDS);
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
      sound.addPlaybackEndListener(onEnd);
      await sound.startPlayer(filePath);
      // `stopPlayer` has no effect until `startPlayer` has resolved.
      if (currentSound !== sound) await sound.stopPlayer();
    },
    async pause() {
      await currentSound?.pausePlayer();
    },
    async resume() {
      await currentSound?.resumePlayer();
    },
    async stop() {
      const sound = currentSound;
      currentSound = null;
      sound?.removePlayBackListener();
      sound?.removePlaybackEndListener();
      await sound?.stopPlayer();
    },
    async preload(url) {
      await resolveLocalPath(url);
    },
  };
}
