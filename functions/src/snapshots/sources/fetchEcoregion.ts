import { ProviderError } from '../../providers/http';
import { ignoreProviderError } from '../../providers/optionalLookup';
import type { Observation, Parcel } from '../../providers/parcel';
import { fetchClimate } from '../../providers/power/climatology';
import type { ProviderContext } from '../../providers/providerContext';
import { resolveRegion } from '../../providers/region/resolveRegion';
import { findCountry } from '../../providers/region/territory';
import { findEcoregion } from '../../providers/resolve/findEcoregion';

/** Combines the biome, climate and region. A failure of the geocoder loses only the state name. */
export async function fetchEcoregion(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'ecoregion'> | null> {
  const [ecoregion, climate, region] = await Promise.all([
    findEcoregion(context, parcel.centroid, signal),
    fetchClimate(context, parcel, signal),
    ignoreProviderError(resolveRegion(context, parcel.centroid, signal)),
  ]);
  if (!ecoregion) return null;
  if (!climate) throw new ProviderError('invalid_response', 'NASA POWER sent only fill values');

  const { countryCode, countryName } = region?.countryCode
    ? region
    : await findCountry(parcel.centroid);
  const stateName = region?.stateName ?? null;
  return {
    observedAtMs: null,
    payload: { ...ecoregion, ...climate, countryCode, countryName, stateName },
  };
}
