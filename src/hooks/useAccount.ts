import { z } from 'zod';

import { createRequiredContext } from './createRequiredContext';

export const accountSchema = z.object({ userId: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
