import type { ReactNode } from 'react';

export function TaskOutboxProvider({ children }: { children: ReactNode }) {
  return children;
}
