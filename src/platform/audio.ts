import type { MimeType } from '@domain/media/media';

/** `wildlife` records at a higher bit rate, without the phone's speech processing. */
export type RecordingProfile = 'speech' | 'wildlife';

export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface AudioFile {
  uri: string;
  mimeType: MimeType;
  sizeBytes: number;
}

export interface AudioRecorder {
  /** Reports progress about ten times a second. The microphone permission must be granted. */
  start: (
    profile: RecordingProfile,
    onProgress: (progress: RecordingProgress) => void,
    onInterruption: () => void,
  ) => Promise<void>;
  /** Resolves to a temporary file. Rejects when the file is missing or empty. */
  stop: () => Promise<AudioFile>;
}

export interface PlaybackListener {
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
}

export interface AudioPlayer {
  /** Plays a local file or an HTTP URL from its start. */
  play: (uri: string, listener: PlaybackListener) => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  stop: () => Promise<void>;
  /** Downloads `url`, so that any player's `play(url)` starts without a request. */
  preload: (url: string) => Promise<void>;
}
