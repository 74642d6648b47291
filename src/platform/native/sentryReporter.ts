import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../system';
import { scrubEvent } from './scrubEvent';

export function createSentryReporter(dsn: string): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold tile addresses and touched labels, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });
  return { captureError: error => void captureException(error) };
}
