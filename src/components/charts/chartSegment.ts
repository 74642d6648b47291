import { formatShare } from '@domain/format/numbers';

export interface ChartSegment {
  label: string;
  /** From 0 to 1. */
  share: number;
  color: string;
}

export function summarizeSegments(segments: readonly ChartSegment[]): string {
  return segments.map(({ label, share }) => `${label} ${formatShare(share)}`).join(', ');
}
