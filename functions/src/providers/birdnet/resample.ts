import { ConverterType, create as createConverter } from '@alexanderolsen/libsamplerate-js';

import { SAMPLE_RATE_HZ } from './waveform';

/** Converts mono `samples` to `SAMPLE_RATE_HZ`, with a low-pass filter against aliasing. */
export async function resampleToModelRate(
  samples: Float32Array,
  sampleRateHz: number,
): Promise<Float32Array> {
  const converter = await createConverter(1, sampleRateHz, SAMPLE_RATE_HZ, {
    converterType: ConverterType.SRC_SINC_MEDIUM_QUALITY,
  });
  try {
    return converter.simple(samples);
  } finally {
    converter.destroy();
  }
}
