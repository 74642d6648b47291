import { createNoise4D } from 'simplex-noise';

import { createRandom, hashToUnit } from '../../../random';

const TABLE_SIZE = 256;
const INDEX_MASK = TABLE_SIZE - 1;
const FEATURES_PER_TABLE = 12;
const OCTAVE_AMPLITUDES = [0.95, 0.6, 0.35, 0.2];

function buildTable(getValue: (column: number, row: number) => number): Float32Array {
  return Float32Array.from({ length: TABLE_SIZE ** 2 }, (_, index) =>
    getValue(index % TABLE_SIZE, Math.floor(index / TABLE_SIZE)),
  );
}

const simplexNoise = createNoise4D(createRandom('landscape'));

// Sampling on a torus makes the table tile without a seam.
const NOISE_TABLE = buildTable((column, row) => {
  const u = (2 * Math.PI * column) / TABLE_SIZE;
  const v = (2 * Math.PI * row) / TABLE_SIZE;
  const [x, y, z, w] = [Math.cos(u), Math.sin(u), Math.cos(v), Math.sin(v)];
  return OCTAVE_AMPLITUDES.reduce((sum, amplitude, octave) => {
    const radius = (FEATURES_PER_TABLE * 2 ** octave) / (2 * Math.PI);
    return sum + amplitude * simplexNoise(radius * x, radius * y, radius * z, radius * w);
  }, 0);
});
const RANDOM_TABLE = buildTable(hashToUnit);

function readTable(table: Float32Array, column: number, row: number): number {
  return table[(row & INDEX_MASK) * TABLE_SIZE + (column & INDEX_MASK)] ?? 0;
}

/** Returns fractal noise from about -1 to 1, whose largest features span `sizeMeters`. */
export function sampleNoise(x: number, y: number, sizeMeters: number): number {
  // The rotation hides the table's axes, and the offset decorrelates different sizes.
  const scale = TABLE_SIZE / FEATURES_PER_TABLE / sizeMeters;
  const u = (0.86 * x + 0.51 * y) * scale + sizeMeters;
  const v = (0.86 * y - 0.51 * x) * scale;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const weight = u - column;
  const lower =
    readTable(NOISE_TABLE, column, row) * (1 - weight) +
    readTable(NOISE_TABLE, column + 1, row) * weight;
  const upper =
    readTable(NOISE_TABLE, column, row + 1) * (1 - weight) +
    readTable(NOISE_TABLE, column + 1, row + 1) * weight;
  return lower + (upper - lower) * (v - row);
}

/** Returns a fixed number in [0, 1) for a grid cell. Each `channel` is independent. */
export function getCellRandom(column: number, row: number, channel: number): number {
  return readTable(RANDOM_TABLE, column + 37 * channel, row + 101 * channel);
}
