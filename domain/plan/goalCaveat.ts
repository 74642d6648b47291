import {
  canBeGrazed,
  canPlantForest,
  findNearbyStream,
  findShore,
  hasClearedGround,
  hasWetEdge,
  isArid,
  isForestRegion,
  isGarden,
  isIntact,
  isSavannaRegion,
  type Site,
} from './site';

function findReforestationCaveat(site: Site): string | null {
  if (!site.ecoregion) {
    return 'We don’t know yet whether forest is natural here, so this plan doesn’t advise planting one.';
  }
  if (isSavannaRegion(site) && !isArid(site)) {
    return 'This region is naturally open woodland, so this plan doesn’t advise dense planting.';
  }
  if (!isForestRegion(site)) {
    return 'This region is not naturally forest. Planting one would harm its own wildlife, so this plan looks after native cover instead.';
  }
  if (canPlantForest(site) || isGarden(site)) return null;
  return isArid(site)
    ? 'Planted trees often fail with this little rain, so this plan relies on wild seedlings.'
    : 'There is little cleared ground to plant, so this plan looks after what grows here.';
}

/** Explains why the plan departs from what its goal suggests. Returns null when it does not. */
export function findGoalCaveat(site: Site): string | null {
  if (!site.landcover && !isGarden(site)) {
    return 'Land cover data is missing, so this plan has only general tasks.';
  }
  switch (site.goal) {
    case 'reforestation':
      return findReforestationCaveat(site);
    case 'riparian_restoration':
      if (!site.water) return 'Stream data is missing, so this plan has no streamside tasks.';
      if (findNearbyStream(site) || findShore(site) || hasWetEdge(site)) return null;
      return 'No stream or shore is mapped beside this field, so this plan has no streamside tasks.';
    case 'renewable_energy':
      return isIntact(site)
        ? 'This field is mostly natural habitat, so this plan keeps solar panels off it.'
        : null;
    case 'regenerative_agriculture':
      return isIntact(site) && !hasClearedGround(site) && !canBeGrazed(site)
        ? 'This field is natural habitat, and this plan doesn’t advise clearing it to farm.'
        : null;
    default:
      return null;
  }
}
