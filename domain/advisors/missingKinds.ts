import type { SnapshotKind } from '../snapshots/payloads';
import type { LandData } from '../snapshots/snapshot';
import type { Agent } from './agent';

const AGENT_SNAPSHOT_KINDS: Record<Agent, SnapshotKind[]> = {
  ecologist_botanist: ['vegetation', 'landcover', 'ecoregion'],
  conservation_biologist: ['occurrences', 'landcover'],
  entomologist: ['occurrences', 'landcover'],
  soil_water: ['drought', 'soil', 'water', 'terrain'],
};

/** Returns the kinds that `agent` relies on most and that `landData` lacks. */
export function listMissingKinds(agent: Agent, landData: LandData): SnapshotKind[] {
  return AGENT_SNAPSHOT_KINDS[agent].filter(kind => !landData[kind]);
}
