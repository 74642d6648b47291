import { z } from 'zod';

export const agentSchema = z.enum([
  'ecologist_botanist',
  'conservation_biologist',
  'entomologist',
  'soil_water',
]);
export type Agent = z.infer<typeof agentSchema>;

export const AGENT_LABELS: Record<Agent, string> = {
  ecologist_botanist: 'Ecologist and botanist',
  conservation_biologist: 'Conservation biologist',
  entomologist: 'Entomologist',
  soil_water: 'Soil and water scientist',
};
