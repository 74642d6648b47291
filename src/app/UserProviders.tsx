import type { ReactNode } from 'react';

import { FieldDraftProvider } from '@/features/fields/FieldDraftProvider';
import { JournalProvider } from '@/features/journal/JournalProvider';
import { TaskOutboxProvider } from '@/features/plan/TaskOutboxProvider';
import { useOfflineDex } from '@/hooks/useDexEntries';

import { FieldsProvider } from './FieldsProvider';
import { UnitSystemProvider } from './UnitSystemProvider';

/** The state that every screen of a signed-in user shares. */
export function UserProviders({ children }: { children: ReactNode }) {
  useOfflineDex();

  return (
    <UnitSystemProvider>
      <FieldsProvider>
        <JournalProvider>
          <TaskOutboxProvider>
            <FieldDraftProvider>{children}</FieldDraftProvider>
          </TaskOutboxProvider>
        </JournalProvider>
      </FieldsProvider>
    </UnitSystemProvider>
  );
}
