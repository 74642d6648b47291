import { z } from 'zod';

import { parseSettings, type Environment } from '../../core/settings';

const settingsSchema = z.object({
  // Required, because the client replaces an empty address with its vendor's own.
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  // The client demands a key even for a server that checks none.
  MODEL_API_KEY: z.string().default('none'),
  MODEL_NAME: z.string(),
  MODEL_VISION_NAME: z.string().optional(),
  MODEL_JSON_MODE: z.enum(['json_schema', 'json_object', 'prompt']).default('json_schema'),
  MODEL_TOKEN_LIMIT: z.coerce.number().int().positive().default(2000),
  MODEL_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  MODEL_TIMEOUT_MS: z.coerce.number().int().positive().max(120_000).default(60_000),
});
export type ModelSettings = z.infer<typeof settingsSchema>;

export function parseModelSettings(environment: Environment): ModelSettings {
  return parseSettings(settingsSchema, environment);
}
