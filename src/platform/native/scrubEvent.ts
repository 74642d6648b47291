import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps the type and stack of each exception, and drops every part of `event` that holds free text.
 * An error message can quote a note, an e-mail address or coordinates.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, extra, logentry, message, request, user, exception, ...safeFields } = event;
  const values = exception?.values?.map(({ value, ...safeException }) => safeException);
  return { ...safeFields, exception: { values } };
}
