import { z } from 'zod';

const appSettingsSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_APP_ID: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  // A secret token (sk.) must never be bundled.
  MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.'),
  SENTRY_DSN: z.string().min(1),
});

/** Returns the settings that Babel inlined from the build's environment. */
export function readAppSettings(): z.infer<typeof appSettingsSchema> {
  const result = appSettingsSchema.safeParse({
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    MAPBOX_ACCESS_TOKEN: process.env.MAPBOX_ACCESS_TOKEN,
    SENTRY_DSN: process.env.SENTRY_DSN,
  });
  if (result.success) return result.data;
  const names = result.error.issues.map(issue => issue.path.join('.'));
  throw new Error(`Missing or invalid setting: ${names.join(', ')}`);
}
