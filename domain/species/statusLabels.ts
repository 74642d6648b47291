import type { NativeStatus } from './nativeStatus';
import {
  CONSERVATION_STATUS_LABELS,
  type ConservationStatus,
  type RegionalStatus,
} from './species';

const NATIVE_STATUS_WORDING: Record<NativeStatus, { label: string; preposition: string }> = {
  native: { label: 'Native', preposition: 'to' },
  likely_native: { label: 'Likely native', preposition: 'to' },
  introduced: { label: 'Introduced', preposition: 'in' },
  invasive: { label: 'Invasive', preposition: 'in' },
  unknown: { label: 'Origin unknown', preposition: 'in' },
};

export function formatRegionalStatus({ nativeStatus, regionName }: RegionalStatus): string {
  const { label, preposition } = NATIVE_STATUS_WORDING[nativeStatus];
  return regionName === null ? label : `${label} ${preposition} ${regionName}`;
}

export function formatConservationStatus(status: ConservationStatus | null): string {
  return status === null ? 'Risk not assessed' : CONSERVATION_STATUS_LABELS[status];
}
