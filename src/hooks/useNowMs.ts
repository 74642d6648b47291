import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@domain/time';

/** The current time, updated every `intervalMs`. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
