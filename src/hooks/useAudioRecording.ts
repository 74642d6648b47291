import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { AudioFile, RecordingProfile, RecordingProgress } from '@/platform/audio';
import { resampleLevels, WAVEFORM_LEVEL_COUNT } from '@domain/media/waveform';

import { useDevice } from './useDependencies';
import { useIsForeground } from './useIsForeground';

export interface Recording extends AudioFile {
  durationMs: number;
  waveform: number[];
}

interface RecordingOptions {
  profile: RecordingProfile;
  maxDurationMs: number;
  /** Called when the user stops, at `maxDurationMs`, on a phone call and in the background. */
  onComplete: (recording: Recording) => void;
}

interface Measurements {
  durationMs: number;
  levels: number[];
}

const NO_MEASUREMENTS: Measurements = { durationMs: 0, levels: [] };

export function useAudioRecording({ profile, maxDurationMs, onComplete }: RecordingOptions) {
  const { audioRecorder, wakeLock } = useDevice();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<'idle' | 'recording' | 'failed'>('idle');
  const [{ durationMs, levels }, setMeasurements] = useState(NO_MEASUREMENTS);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isStartedRef = useRef(false);
  const pendingFileRef = useRef<Promise<AudioFile | null>>(null);

  function handleProgress(progress: RecordingProgress) {
    setMeasurements(current => ({
      durationMs: Math.min(progress.durationMs, maxDurationMs),
      levels: [...current.levels, progress.level],
    }));
  }

  function startRecording() {
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    setMeasurements(NO_MEASUREMENTS);
    setIsInterrupted(false);
    setStatus('recording');
    audioRecorder
      .start(profile, handleProgress, () => setIsInterrupted(true))
      .catch(() => {
        isStartedRef.current = false;
        setStatus('failed');
      });
  }

  /** Resolves to null when the recorder wrote no usable file. */
  function stopRecorder(): Promise<AudioFile | null> {
    isStartedRef.current = false;
    return audioRecorder.stop().catch(() => null);
  }

  function stopRecording() {
    if (!isStartedRef.current) return;
    const pendingFile = stopRecorder();
    pendingFileRef.current = pendingFile;
    void pendingFile.then(file => {
      if (pendingFileRef.current !== pendingFile) return;
      setStatus(file ? 'idle' : 'failed');
      if (!file) return;
      onComplete({ ...file, durationMs, waveform: resampleLevels(levels, WAVEFORM_LEVEL_COUNT) });
    });
  }

  function discardRecording() {
    if (isStartedRef.current) void stopRecorder();
    pendingFileRef.current = null;
    setMeasurements(NO_MEASUREMENTS);
    setStatus('idle');
  }

  const isRecording = status === 'recording';
  const isStopRequired =
    isRecording && (durationMs >= maxDurationMs || isInterrupted || !isForeground);
  const handleForcedStop = useEffectEvent(stopRecording);
  useEffect(() => {
    if (isStopRequired) handleForcedStop();
  }, [isStopRequired]);

  // The screen timeout would send the app to the background, which ends the recording.
  useEffect(() => (isRecording ? wakeLock.acquire() : undefined), [wakeLock, isRecording]);

  const handleUnmount = useEffectEvent(discardRecording);
  useEffect(() => () => handleUnmount(), []);

  return { status, durationMs, levels, startRecording, stopRecording, discardRecording };
}
