import { HttpsError } from 'firebase-functions/v2/https';

import type { Refusal } from '@domain/refusal';

/** Rejects a callable with `refusal`. `message` is for developers and also reaches the caller. */
export class RefusalError extends HttpsError {
  constructor(
    readonly refusal: Refusal,
    message: string,
  ) {
    super(refusal.status, message, { reason: refusal.reason, userMessage: refusal.userMessage });
  }
}
