import { useEffect, useState } from 'react';

import { createOutbox, type Outbox, type OutboxOptions } from '@/offline/outbox';

import { useAccount } from './useAccount';
import { useDevice } from './useDependencies';

/** Runs an outbox of the signed-in user while the caller is mounted. `options` is read once. */
export function useOutbox<Payload>(
  options: Pick<OutboxOptions<Payload>, 'name' | 'payloadSchema' | 'send'>,
): Outbox<Payload> {
  const { storage, crashReporter } = useDevice();
  const { userId } = useAccount();
  const [outbox] = useState(() => createOutbox({ ...options, userId, storage, crashReporter }));
  useEffect(() => outbox.start(), [outbox]);
  return outbox;
}
