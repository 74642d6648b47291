import type { ActionRule } from './actionRule';
import { ENERGY_RULES } from './energyRules';
import { FARMING_RULES } from './farmingRules';
import { FOREST_RULES } from './forestRules';
import { GARDEN_HABITAT_RULES } from './gardenHabitatRules';
import { GARDEN_RESOURCE_RULES } from './gardenResourceRules';
import { GENERAL_RULES } from './generalRules';
import { POLLINATOR_RULES } from './pollinatorRules';
import { PROTECTION_RULES } from './protectionRules';
import { WATER_RULES } from './waterRules';

export const FIELD_RULES: readonly ActionRule[] = [
  ...GENERAL_RULES,
  ...PROTECTION_RULES,
  ...WATER_RULES,
  ...FOREST_RULES,
  ...FARMING_RULES,
  ...POLLINATOR_RULES,
  ...ENERGY_RULES,
];

export const GARDEN_RULES: readonly ActionRule[] = [
  ...GENERAL_RULES,
  ...GARDEN_HABITAT_RULES,
  ...GARDEN_RESOURCE_RULES,
];
