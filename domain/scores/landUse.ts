import { z } from 'zod';

export const landUseSchema = z.enum([
  'regenerative_agriculture',
  'reforestation',
  'pollinator_habitat',
  'renewable_energy',
  'habitat_protection',
  'riparian_restoration',
]);
export type LandUse = z.infer<typeof landUseSchema>;

export const LAND_USE_LABELS: Record<LandUse, string> = {
  regenerative_agriculture: 'Regenerative agriculture',
  reforestation: 'Reforestation',
  pollinator_habitat: 'Pollinator habitat',
  renewable_energy: 'Renewable energy',
  habitat_protection: 'Habitat protection',
  riparian_restoration: 'Riparian restoration',
};
