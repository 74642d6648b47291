import { hasClearedGround, isIntact, sumCover, type Site } from '../site';
import type { ActionRule } from './actionRule';

const MAX_PANEL_SLOPE_PERCENT = 15;

function canHostPanels(site: Site): boolean {
  const slopePercent = site.terrain?.meanSlopePercent ?? 0;
  return hasClearedGround(site) && !isIntact(site) && slopePercent <= MAX_PANEL_SLOPE_PERCENT;
}

export const ENERGY_RULES: ActionRule[] = [
  {
    id: 'choose_panel_site',
    title: 'Pick your poorest ground for panels',
    goals: ['renewable_energy'],
    isApplicable: canHostPanels,
    priority: 1,
    timing: 'any_time',
    evidenceType: 'photo',
    facts: ['sunlight', 'cleared'],
    benefit: 'Panels yield the same on poor soil as on good.',
    steps: [
      'Look for cleared, unshaded ground near a road and a power line.',
      'Rule out natural cover, wet ground and your best soil.',
      'Check the local planning rules.',
    ],
  },
  {
    id: 'use_existing_roofs',
    title: 'Put panels on roofs and yards only',
    goals: ['renewable_energy'],
    isApplicable: site => !canHostPanels(site),
    priority: 1,
    timing: 'any_time',
    evidenceType: 'note',
    facts: ['sunlight'],
    benefit: 'A roof or yard gets the same sun, and no habitat is lost.',
    steps: [
      'List the roofs, yards and parking areas that you have, here or elsewhere.',
      'Get three quotes for a system sized to your own use.',
    ],
  },
  {
    id: 'check_grid_connection',
    title: 'Ask the utility about a connection',
    goals: ['renewable_energy'],
    isApplicable: canHostPanels,
    priority: 1,
    timing: 'any_time',
    evidenceType: 'note',
    facts: ['area'],
    benefit: 'Room on the grid limits a project more often than land does.',
    steps: [
      'Ask how much the nearest line can take, and what a connection costs.',
      'Get three quotes before you commit.',
      'Have a lawyer check that any lease pays to remove the panels and restore the soil.',
    ],
  },
  {
    id: 'sow_under_panels',
    title: 'Sow low native cover under the panels',
    goals: ['renewable_energy'],
    isApplicable: canHostPanels,
    priority: 2,
    timing: 'sowing',
    isDeferredByDrought: true,
    practiceCode: 327,
    evidenceType: 'planting',
    facts: ['slope', 'cleared'],
    benefit: 'Plants stop the runoff from panels cutting into the soil, and feed bees.',
    steps: [
      'Ask for the lowest panel edge to be {90 cm|3 ft} up, with no grading or gravel.',
      'Sow grasses and flowers that stay below it.',
      'Mow once a year after flowering.',
    ],
  },
  {
    id: 'audit_farm_energy',
    title: 'Get a farm energy audit',
    goals: ['renewable_energy'],
    isApplicable: site => sumCover(site, 'crop', 'pasture') >= 0.2,
    priority: 2,
    timing: 'winter',
    practiceCode: 374,
    evidenceType: 'note',
    facts: ['cleared'],
    benefit: 'Cutting the energy that it takes to farm means fewer panels to buy.',
    steps: [
      'Gather a year of power and fuel bills.',
      'Have an auditor check pumps, dryers, cooling and lights.',
      'Start with the fixes that pay back fastest.',
    ],
  },
  {
    id: 'install_solar_pump',
    title: 'Pump water with the sun',
    goals: ['renewable_energy'],
    isApplicable: site => sumCover(site, 'pasture') >= 0.3,
    priority: 3,
    timing: 'any_time',
    practiceCode: 533,
    evidenceType: 'photo',
    facts: ['pasture'],
    benefit: 'A solar pump can fill troughs far from a power line.',
    steps: [
      'Work out the water needed on the hottest day, and the height to lift it.',
      'Add a tank that holds three days of water for cloudy spells.',
    ],
  },
];
