import { formatShare } from '../format/numbers';
import { SNAPSHOT_KINDS } from '../snapshots/kinds';
import type { SnapshotKind } from '../snapshots/payloads';
import { getDroughtLabel } from '../snapshots/presentation/drought';
import type { LandData } from '../snapshots/snapshot';
import type { Plan } from './plan';
import { findNearbyWildfire, isInDrought, isUsStateMissing } from './site';

/** For the kinds that do not change within a boundary version. */
const STATIC_FINGERPRINT = 'loaded';

/** Condenses each payload to what can change a plan, so a routine refresh changes nothing. */
export function buildDataFingerprints(landData: LandData): Plan['dataFingerprints'] {
  const { vegetation, drought, fire, occurrences, landcover } = landData;
  const fingerprints = {
    vegetation: vegetation && String(vegetation.year),
    drought: drought && `${getDroughtLabel(drought)}, ${isInDrought(landData)}`,
    fire: fire && (findNearbyWildfire(landData)?.id ?? 'none'),
    occurrences: occurrences && String(occurrences.atRiskSpecies.length),
    landcover: landcover?.classes
      .map(({ coverClass, share }) => `${coverClass} ${formatShare(share)}`)
      .join(),
    solar: landData.solar && STATIC_FINGERPRINT,
    soil: landData.soil && STATIC_FINGERPRINT,
    water: landData.water && STATIC_FINGERPRINT,
    terrain: landData.terrain && STATIC_FINGERPRINT,
    ecoregion: isUsStateMissing(landData) ? undefined : landData.ecoregion && STATIC_FINGERPRINT,
  };
  return Object.fromEntries(Object.entries(fingerprints).filter(([, value]) => value));
}

/** Returns the kinds that have arrived or changed since `plan` was made. */
export function listChangedKinds(plan: Plan, landData: LandData): SnapshotKind[] {
  const fingerprints = buildDataFingerprints(landData);
  return SNAPSHOT_KINDS.filter(
    kind => kind in fingerprints && fingerprints[kind] !== plan.dataFingerprints[kind],
  );
}
