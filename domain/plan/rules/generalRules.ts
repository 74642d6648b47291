import { landUseSchema } from '../../scores/landUse';
import { findNearbyWildfire, isGarden, isInDrought, isInUnitedStates } from '../site';
import type { ActionRule } from './actionRule';

/** Rules for every goal that are not tied to a kind of land. */
export const GENERAL_RULES: ActionRule[] = [
  {
    id: 'prepare_for_wildfire',
    title: 'Get ready for wildfire',
    goals: landUseSchema.options,
    isApplicable: site => !!findNearbyWildfire(site),
    priority: 1,
    timing: 'now',
    evidenceType: 'note',
    facts: ['wildfire'],
    benefit: 'People and animals come before any field work.',
    steps: [
      'Follow your local emergency alerts, and leave when told to. This app is not a warning system.',
      'Stop mowing, welding and driving on dry grass.',
      'Keep gates and tracks clear, and know where you would move animals.',
    ],
  },
  {
    id: 'wait_out_drought',
    title: 'Hold off planting and save water',
    goals: landUseSchema.options,
    isApplicable: isInDrought,
    priority: 1,
    timing: 'now',
    evidenceType: 'note',
    facts: ['drought'],
    benefit: 'Seed and seedlings put in now are likely to die.',
    steps: [
      'Keep the soil covered with stubble, litter or mulch, and don’t till it.',
      'Give what water you have to plants put in during the last two years.',
      'Plant once the drought has lifted and the soil is damp {15 cm|6 in} down.',
    ],
  },
  {
    id: 'contact_nrcs',
    title: 'Talk to NRCS before you start',
    goals: landUseSchema.options,
    isApplicable: site => isInUnitedStates(site) && !isGarden(site),
    priority: 1,
    timing: 'now',
    evidenceType: 'note',
    facts: ['area'],
    benefit: 'NRCS may share the cost, but not of work begun before a contract is signed.',
    steps: [
      'Call the Natural Resources Conservation Service at your county’s USDA Service Center. Planning help is free.',
      'Bring this plan. Its practice codes are the ones that NRCS uses.',
      'Wait for a signed contract before starting anything you want cost-shared. Funding is not guaranteed.',
    ],
  },
  {
    id: 'set_photo_points',
    title: 'Take your “before” photos',
    goals: landUseSchema.options,
    isApplicable: () => true,
    priority: 2,
    timing: 'now',
    evidenceType: 'photo',
    facts: ['mainCover'],
    benefit: 'Photos from fixed spots will show what your work changes.',
    steps: [
      'Choose two or three spots that you can find again, each with a landmark in view.',
      'Add a photo from each to the journal.',
      'Repeat them in the same month every year.',
    ],
  },
];
