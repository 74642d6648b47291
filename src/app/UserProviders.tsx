import type { ReactNode } from 'react';

import { FieldsProvider } from './FieldsProvider';
import { UnitSystemProvider } from './UnitSystemProvider';

/** The state that every screen of a signed-in user shares. */
export function UserProviders({ children }: { children: ReactNode }) {
  return (
    <UnitSystemProvider>
      <FieldsProvider>{children}</FieldsProvider>
    </UnitSystemProvider>
  );
}
