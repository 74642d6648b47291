import type * as birdNetClassifier from '@functions/providers/birdnet/birdNetClassifier';
import type * as recordingDecoder from '@functions/providers/birdnet/decodeRecording';

/** Defined for a test file whose `@jest-environment` is unsandboxedEnvironment.js. */
declare function requireUnsandboxed<Module>(modulePath: string): Module;

export const { createBirdNetClassifier } = requireUnsandboxed<typeof birdNetClassifier>(
  'functions/src/providers/birdnet/birdNetClassifier.ts',
);

export const { decodeRecording } = requireUnsandboxed<typeof recordingDecoder>(
  'functions/src/providers/birdnet/decodeRecording.ts',
);
