import { useQueryClient } from '@tanstack/react-query';
import { doc, setDoc } from 'firebase/firestore';
import type { ReactNode } from 'react';

import { createDocumentSource } from '@/api/firestoreReads';
import { showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { UnitSystemContext } from '@/hooks/useUnitSystem';
import { preferencesSchema, type Preferences } from '@domain/accounts/user';
import type { UnitSystem } from '@domain/format/units';

const PREFERENCES_QUERY_KEY = ['preferences'];

export function UnitSystemProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const reference = doc(
    useBackend().firestore,
    `users/${useAccount().userId}/settings/preferences`,
  );
  const { data: preferences } = useLiveQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    source: createDocumentSource(reference, preferencesSchema),
  });

  function setUnitSystem(unitSystem: UnitSystem) {
    // Offline, the write stays pending, so the cache is updated without waiting for it.
    queryClient.setQueryData<Preferences>(PREFERENCES_QUERY_KEY, { unitSystem });
    setDoc(reference, { unitSystem }).catch(showErrorToast);
  }

  return (
    <UnitSystemContext value={{ unitSystem: preferences?.unitSystem ?? 'metric', setUnitSystem }}>
      {children}
    </UnitSystemContext>
  );
}
