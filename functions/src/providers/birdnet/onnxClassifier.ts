import type { ScoredName } from '@domain/identification/identification';

export interface OnnxClassifier {
  /** Returns the classes that score at least `minScore` for one input row. */
  classifyRow: (row: Float32Array, minScore: number) => Promise<ScoredName[]>;
}

/** Loads a graph whose first input is `[batch, n]` and whose first output is `[batch, labels]`. */
export async function loadOnnxClassifier(
  modelBytes: Uint8Array,
  labels: readonly string[],
): Promise<OnnxClassifier> {
  const { InferenceSession, Tensor } = await import('onnxruntime-web');
  const session = await InferenceSession.create(modelBytes);
  const [input] = session.inputMetadata;
  const [output] = session.outputMetadata;
  if (!input || !output) throw new Error('ONNX graph must have an input and an output');

  return {
    async classifyRow(row, minScore) {
      const outputs = await session.run({ [input.name]: new Tensor(row, [1, row.length]) });
      const scores = outputs[output.name]?.data;
      if (!(scores instanceof Float32Array) || scores.length !== labels.length) {
        throw new Error(`Expected ${labels.length} float32 scores, got ${scores?.length}`);
      }
      return labels
        .map((scientificName, index) => ({ scientificName, confidence: scores[index] ?? 0 }))
        .filter(({ confidence }) => confidence >= minScore);
    },
  };
}
