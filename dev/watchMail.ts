import { SECOND_MS } from '@domain/time';

import { listReceivedMail, type ReceivedMail } from './services/mailbox';

/** Calls `listener` with each message that arrives from now on. Returns a function that stops. */
export function watchMail(servicesUrl: string, listener: (message: ReceivedMail) => void) {
  let seenCount: number | undefined;

  function pollMail() {
    listReceivedMail(servicesUrl).then(
      messages => {
        messages.slice(seenCount ?? messages.length).forEach(listener);
        seenCount = messages.length;
      },
      // The services are down while the stack restarts; the next poll tries again.
      () => undefined,
    );
  }

  pollMail();
  const timer = setInterval(pollMail, SECOND_MS);
  return () => clearInterval(timer);
}
