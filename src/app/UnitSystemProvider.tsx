import { useQueryClient } from '@tanstack/react-query';
import { doc, setDoc } from 'firebase/firestore';
import { useSyncExternalStore, type ReactNode } from 'react';

import { createDocumentSource } from '@/api/firestoreReads';
import { showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useOutbox } from '@/hooks/useOutbox';
import { UnitSystemContext } from '@/hooks/useUnitSystem';
import { preferencesSchema } from '@domain/accounts/user';
import type { UnitSystem } from '@domain/format/units';

const PREFERENCES_QUERY_KEY = ['preferences'];

export function UnitSystemProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const reference = doc(firestore, `users/${userId}/settings/preferences`);
  const { data: storedPreferences } = useLiveQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    source: createDocumentSource(reference, preferencesSchema),
  });

  const outbox = useOutbox({
    name: 'settings',
    payloadSchema: preferencesSchema,
    async send(deliveries) {
      for (const { payload, acknowledge } of deliveries) {
        await setDoc(reference, payload);
        queryClient.setQueryData(PREFERENCES_QUERY_KEY, payload);
        await acknowledge();
      }
    },
  });
  const [pendingItem] = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  const unitSystem = (pendingItem?.payload ?? storedPreferences)?.unitSystem ?? 'metric';

  function setUnitSystem(value: UnitSystem) {
    outbox.enqueue(reference.id, () => ({ unitSystem: value })).catch(showErrorToast);
  }

  return <UnitSystemContext value={{ unitSystem, setUnitSystem }}>{children}</UnitSystemContext>;
}
