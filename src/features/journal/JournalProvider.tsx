import type { ReactNode } from 'react';

export function JournalProvider({ children }: { children: ReactNode }) {
  return children;
}
