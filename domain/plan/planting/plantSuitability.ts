import { formatPrecipitation, type UnitSystem } from '../../format/units';
import type { Moisture, Plant } from '../../plants/plant';
import type { PayloadByKind } from '../../snapshots/payloads';
import { TEXTURE_CLASS_LABELS } from '../../snapshots/presentation/soil';
import { isArid, isGarden, sumCover, type Site } from '../site';

/** A site whose ecoregion is known. */
export type PlantingSite = Site & Pick<PayloadByKind, 'ecoregion'>;

const MAX_ACID_PH = 6.5;
const SANDY_SOIL_SAND_PERCENT = 60;
const MAX_GARDEN_HEIGHT_METERS = { wildflower: 1.5, grass: 1.5, shrub: 5, tree: 20 };

/** The soil moisture away from stream banks and shores. */
export function getUplandMoisture(site: Site): Moisture {
  if (isArid(site)) return 'dry';
  if (sumCover(site, 'wetland') >= 0.5) return 'wet';
  switch (site.soil?.drainageClass) {
    case 'excessive':
    case 'somewhat_excessive':
      return 'dry';
    case 'poor':
    case 'very_poor':
      // The survey rates natural drainage, but wet soil under crops or houses has been drained.
      return sumCover(site, 'crop', 'garden', 'built') >= 0.5 ? 'medium' : 'wet';
    default:
      return 'medium';
  }
}

function isShaded(site: Site): boolean {
  return sumCover(site, 'tree') >= 0.7 && !isArid(site);
}

function suitsClimate(plant: Plant, { ecoregion }: PlantingSite): boolean {
  const [minimumMm, maximumMm] = plant.precipitationRangeMm;
  return (
    ecoregion.annualPrecipitationMm >= minimumMm &&
    ecoregion.annualPrecipitationMm <= maximumMm &&
    ecoregion.meanTemperatureCelsius <= (plant.maxMeanTemperatureCelsius ?? Infinity)
  );
}

function suitsSoil({ traits }: Plant, { soil }: Site): boolean {
  const isAcid = (soil?.ph ?? Infinity) <= MAX_ACID_PH;
  const isSandy = (soil?.texture?.sandPercent ?? 0) >= SANDY_SOIL_SAND_PERCENT;
  return (
    (isAcid || !traits.includes('needs_acid_soil')) &&
    (isSandy || !traits.includes('needs_sandy_soil'))
  );
}

function suitsLight(plant: Plant, site: Site): boolean {
  return plant.light !== (isShaded(site) ? 'sun' : 'shade');
}

function suitsGarden({ habit, heightMeters, traits }: Plant): boolean {
  return heightMeters <= MAX_GARDEN_HEIGHT_METERS[habit] && !traits.includes('spreads_widely');
}

/** Any farm plan may be grazed, and sheep often graze under solar panels. */
function suitsGoal({ livestockToxicity }: Plant, { goal }: Site): boolean {
  if (goal === 'regenerative_agriculture') return livestockToxicity === 'safe';
  return goal !== 'renewable_energy' || livestockToxicity !== 'toxic';
}

/** Checks everything but the native range and the soil moisture. */
export function suitsSite(plant: Plant, site: PlantingSite): boolean {
  return (
    suitsClimate(plant, site) &&
    suitsSoil(plant, site) &&
    suitsLight(plant, site) &&
    suitsGoal(plant, site) &&
    (!isGarden(site) || suitsGarden(plant))
  );
}

export function isRecordedNearby(plant: Plant, { occurrences }: Site): boolean {
  const plantNames = occurrences?.plantNames ?? [];
  return plantNames.some(name => name === plant.scientificName || name === plant.synonym);
}

/** A nearby record outweighs easy establishment, which outweighs the fit of the rainfall. */
export function scorePlant(plant: Plant, site: PlantingSite): number {
  const [minimumMm, maximumMm] = plant.precipitationRangeMm;
  const { annualPrecipitationMm } = site.ecoregion;
  const marginMm = Math.min(annualPrecipitationMm - minimumMm, maximumMm - annualPrecipitationMm);
  return (
    (isRecordedNearby(plant, site) ? 2 : 0) +
    (plant.traits.includes('establishes_easily') ? 1 : 0) +
    marginMm / (maximumMm - minimumMm)
  );
}

/** Names the condition that most limits what grows on the upland of `site`. */
export function describeUplandFit(site: PlantingSite, unitSystem: UnitSystem): string {
  if (isShaded(site)) return 'grows in the shade of your trees';
  const textureClass = site.soil?.texture?.textureClass;
  if (isArid(site) || !textureClass) {
    const precipitation = formatPrecipitation(site.ecoregion.annualPrecipitationMm, unitSystem);
    return `grows on your ${precipitation} of rain`;
  }
  const moisture = getUplandMoisture(site);
  const texture = TEXTURE_CLASS_LABELS[textureClass].toLowerCase();
  return `suits your ${moisture === 'medium' ? texture : `${moisture} ${texture}`}`;
}
