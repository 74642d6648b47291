import { formatNumber, formatShare } from '../format/numbers';
import {
  formatArea,
  formatForage,
  formatLength,
  formatPrecipitation,
  type UnitSystem,
} from '../format/units';
import { resolveCoverClasses } from '../snapshots/coverShare';
import type { CoverClass } from '../snapshots/payloads';
import { getDroughtLabel, summarizeDrought } from '../snapshots/presentation/drought';
import { formatFireLocation } from '../snapshots/presentation/fire';
import { COVER_CLASS_LABELS } from '../snapshots/presentation/landcover';
import { DRAINAGE_CLASS_LABELS } from '../snapshots/presentation/soil';
import { IRRADIANCE_UNIT } from '../snapshots/presentation/solar';
import { WATER_TYPE_LABELS } from '../snapshots/presentation/water';
import {
  findBankStream,
  findNearbyStream,
  findNearbyWildfire,
  findShore,
  getNaturalShare,
  sumCover,
  type Site,
} from './site';

/** Returns a sentence that quotes a figure of `site`, or undefined when the figure is missing. */
type SiteFact = (site: Site, unitSystem: UnitSystem) => string | undefined;

function describeShare(share: number, label: string): string | undefined {
  return share > 0 ? `${formatShare(share)} of the field is ${label}.` : undefined;
}

function createCoverFact(label: string, ...coverClasses: CoverClass[]): SiteFact {
  return site => describeShare(sumCover(site, ...coverClasses), label);
}

function describeWater(
  site: Site,
  type: keyof typeof WATER_TYPE_LABELS,
  { name, distanceMeters }: { name: string | null; distanceMeters: number },
  unitSystem: UnitSystem,
): string {
  const subject = name ?? `A ${WATER_TYPE_LABELS[type].toLowerCase()}`;
  return distanceMeters < 1
    ? `${subject} reaches your ${formatArea(site.areaHa, unitSystem)} field.`
    : `${subject} is ${formatLength(distanceMeters, unitSystem)} away.`;
}

function createStreamFact(findStream: typeof findNearbyStream): SiteFact {
  return (site, unitSystem) => {
    const stream = findStream(site);
    return stream && describeWater(site, stream.flowType, stream, unitSystem);
  };
}

const SITE_FACTS = {
  area: ({ areaHa }, unitSystem) => `You look after ${formatArea(areaHa, unitSystem)}.`,
  crop: createCoverFact('cropland', 'crop'),
  pasture: createCoverFact('pasture', 'pasture'),
  grass: createCoverFact('grass', 'grassland', 'pasture'),
  woodland: createCoverFact('woodland', 'tree'),
  wetland: createCoverFact('wetland', 'wetland'),
  lawn: createCoverFact('lawn and garden', 'garden'),
  bare: createCoverFact('bare ground', 'bare'),
  cleared: createCoverFact('cleared land', 'crop', 'pasture', 'garden'),
  natural: site => describeShare(getNaturalShare(site), 'natural cover'),
  mainCover(site) {
    const mainClass = resolveCoverClasses(site)?.[0];
    if (!mainClass) return undefined;
    const label = COVER_CLASS_LABELS[mainClass.coverClass].toLowerCase();
    return `The main cover is ${label}, at ${formatShare(mainClass.share)}.`;
  },
  treeCover: ({ vegetation }) =>
    vegetation && `Trees cover ${formatShare(vegetation.coverPercent.tree / 100)} of the ground.`,
  forage: ({ vegetation }, unitSystem) =>
    vegetation?.forageKgPerHa
      ? `The field grows ${formatForage(vegetation.forageKgPerHa, unitSystem)} of forage a year.`
      : undefined,
  rainfall: ({ ecoregion }, unitSystem) =>
    ecoregion &&
    `You get ${formatPrecipitation(ecoregion.annualPrecipitationMm, unitSystem)} of rain a year.`,
  drought({ drought }, unitSystem) {
    if (drought?.method === 'rainfall') return summarizeDrought(drought, unitSystem).sentence;
    return drought && `The field is in ${getDroughtLabel(drought).toLowerCase()}.`;
  },
  wildfire(site, unitSystem) {
    const wildfire = findNearbyWildfire(site);
    return wildfire && `A wildfire was reported ${formatFireLocation(wildfire, unitSystem)}.`;
  },
  slope: ({ terrain }) =>
    terrain && `The average slope is ${formatNumber(terrain.meanSlopePercent, 1)}%.`,
  organicMatter: ({ soil }) =>
    soil?.organicMatterPercent
      ? `The soil has ${formatNumber(soil.organicMatterPercent, 1)}% organic matter.`
      : undefined,
  ph: ({ soil }) =>
    soil?.ph ? `The soil survey puts the pH near ${formatNumber(soil.ph, 1)}.` : undefined,
  cropDrainage(site) {
    const drainageClass = site.soil?.drainageClass;
    if (!drainageClass) return undefined;
    const drainage = DRAINAGE_CLASS_LABELS[drainageClass].toLowerCase();
    return describeShare(sumCover(site, 'crop'), `cropland, on soil that ${drainage}`);
  },
  nearbyStream: createStreamFact(findNearbyStream),
  bankStream: createStreamFact(findBankStream),
  streamLength: ({ water }, unitSystem) =>
    water?.streamLengthInFieldMeters
      ? `You have ${formatLength(water.streamLengthInFieldMeters, unitSystem)} of stream.`
      : undefined,
  shore(site, unitSystem) {
    const shore = findShore(site);
    return shore && describeWater(site, shore.type, shore, unitSystem);
  },
  atRiskSpecies({ occurrences }) {
    const count = occurrences?.atRiskSpecies.length;
    if (!count) return undefined;
    return `${formatNumber(count)} at-risk species ${count === 1 ? 'is' : 'are'} recorded nearby.`;
  },
  insects({ occurrences }) {
    const insects = occurrences?.groups.find(({ group }) => group === 'insects');
    return insects && `Records nearby list ${formatNumber(insects.speciesCount)} insect species.`;
  },
  sunlight: ({ solar }) =>
    solar && `Sunlight averages ${formatNumber(solar.annualKwhPerM2PerDay, 1)} ${IRRADIANCE_UNIT}.`,
} satisfies Record<string, SiteFact>;

export type SiteFactName = keyof typeof SITE_FACTS;

/** Returns the first of `names` that `site` has data for. The area is always known. */
export function formatSiteFact(
  names: readonly SiteFactName[],
  site: Site,
  unitSystem: UnitSystem,
): string {
  const sentences = names.map(name => SITE_FACTS[name](site, unitSystem));
  return sentences.find(Boolean) ?? SITE_FACTS.area(site, unitSystem);
}
