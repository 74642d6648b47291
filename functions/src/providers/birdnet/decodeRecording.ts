import type { AudioData } from '@audio/decode-aac';

import {
  IDENTIFICATION_REFUSALS,
  MAX_BIRD_CALL_DURATION_MS,
  MIN_BIRD_CALL_DURATION_MS,
} from '@domain/identification/contracts';
import { SECOND_MS } from '@domain/time';

import { RefusalError } from '../../core/RefusalError';
import { downmixChannels } from './waveform';

/** A recorder's timer starts before its encoder does, so the file is shorter than the app shows. */
const DURATION_TOLERANCE_MS = SECOND_MS;

async function decodeAac(bytes: Uint8Array): Promise<AudioData> {
  const { default: decode } = await import('@audio/decode-aac');
  const audio = await decode(bytes).catch(() => null);
  // For most damaged files the decoder returns no channels instead of throwing.
  if (!audio?.channelData.length) {
    throw new RefusalError(IDENTIFICATION_REFUSALS.unreadableRecording, 'Recording is not AAC');
  }
  return audio;
}

/** Returns the first `MAX_BIRD_CALL_DURATION_MS` of an AAC file, in mono at `SAMPLE_RATE_HZ`. */
export async function decodeRecording(bytes: Uint8Array): Promise<Float32Array> {
  const { channelData, sampleRate } = await decodeAac(bytes);
  const maxSampleCount = (MAX_BIRD_CALL_DURATION_MS / SECOND_MS) * sampleRate;
  const samples = downmixChannels(channelData.map(channel => channel.subarray(0, maxSampleCount)));

  const durationMs = Math.round((samples.length / sampleRate) * SECOND_MS);
  if (durationMs < MIN_BIRD_CALL_DURATION_MS - DURATION_TOLERANCE_MS) {
    throw new RefusalError(
      IDENTIFICATION_REFUSALS.recordingTooShort,
      `durationMs must be at least ${MIN_BIRD_CALL_DURATION_MS}, got ${durationMs}`,
    );
  }
  // Imported lazily, so the other functions do not load the resampler's WebAssembly.
  const { resampleToModelRate } = await import('./resample');
  return resampleToModelRate(samples, sampleRate);
}
