import { useEffect, useState } from 'react';

import { SECOND_MS } from '@domain/time';

import type { ReceivedMail } from '../services/mailbox';
import { watchMail } from '../watchMail';

const VISIBLE_DURATION_MS = 30 * SECOND_MS;

/** Shows mail from the functions as a phone would, so that a sign-in code is at hand. */
export function MailNotification() {
  const [message, setMessage] = useState<ReceivedMail | null>(null);

  useEffect(() => watchMail(window.previewSettings.addresses.servicesUrl, setMessage), []);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <button className="mail" onClick={() => setMessage(null)}>
      <small>Mail to {message.to}</small>
      {message.subject}
    </button>
  );
}
