import type { Position } from '@domain/geo/position';
import type { ScoredName } from '@domain/identification/identification';

export interface BirdCallRequest {
  audioBytes: Buffer;
  position: Position | null;
  /** ISO 8601 time with the UTC offset of the place of recording. */
  takenAt: string;
}

export interface BirdClassifier {
  /** Returns the audible classes, most confident first. They can include insects and frogs. */
  classifyRecording: (request: BirdCallRequest) => Promise<ScoredName[]>;
}
