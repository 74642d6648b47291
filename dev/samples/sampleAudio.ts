import type { RecordingProfile } from '@/platform/audio';
import { resampleLevels, WAVEFORM_LEVEL_COUNT } from '@domain/media/waveform';
import { SECOND_MS } from '@domain/time';

import { hashToUnit } from '../random';

const SAMPLE_RATE_HZ = 8000;
const RADIANS_PER_SAMPLE_PER_HZ = (2 * Math.PI) / SAMPLE_RATE_HZ;
const ENVELOPE_STEP_SAMPLES = 40;
const WAV_HEADER_BYTES = 44;

/** Synthetic sound: hummed phrases in place of speech, and whistled notes in place of a bird. */
const VOICES = {
  speech: { noteDurationMs: 320, lowestHz: 170, rangeHz: 110 },
  wildlife: { noteDurationMs: 170, lowestHz: 2200, rangeHz: 1200 },
};

export function getSampleLevel(profile: RecordingProfile, seed: number, timeMs: number): number {
  const notePosition = timeMs / VOICES[profile].noteDurationMs;
  const phraseLevel = Math.abs(Math.sin(timeMs / 700 + seed));
  const noteLevel = 0.35 + 0.65 * hashToUnit(seed, Math.floor(notePosition));
  return phraseLevel * noteLevel * Math.sqrt(Math.sin(Math.PI * (notePosition % 1)));
}

export function buildSampleWaveform(profile: RecordingProfile, seed: number, durationMs: number) {
  const levels = Array.from({ length: durationMs / 100 }, (_, index) =>
    getSampleLevel(profile, seed, index * 100),
  );
  return resampleLevels(levels, WAVEFORM_LEVEL_COUNT);
}

/** Returns a 16-bit mono WAV file whose loudness follows `getSampleLevel`. */
export function buildSampleWav(profile: RecordingProfile, seed: number, durationMs: number) {
  const { noteDurationMs, lowestHz, rangeHz } = VOICES[profile];
  const sampleCount = Math.round((durationMs / SECOND_MS) * SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(WAV_HEADER_BYTES + sampleCount * 2);
  const view = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  view.setUint32(4, bytes.length - 8, true);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * 2, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per sample
  view.setUint16(34, 16, true); // Bits per sample
  view.setUint32(40, sampleCount * 2, true);

  let phase = 0;
  let frequencyHz = 0;
  let amplitude = 0;
  for (let index = 0; index < sampleCount; index++) {
    if (index % ENVELOPE_STEP_SAMPLES === 0) {
      const timeMs = (index / SAMPLE_RATE_HZ) * SECOND_MS;
      frequencyHz = lowestHz + rangeHz * hashToUnit(seed, Math.floor(timeMs / noteDurationMs), 1);
      amplitude = 6000 * getSampleLevel(profile, seed, timeMs);
    }
    phase += RADIANS_PER_SAMPLE_PER_HZ * frequencyHz;
    view.setInt16(WAV_HEADER_BYTES + index * 2, amplitude * Math.sin(phase), true);
  }
  return bytes;
}
