import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';

import { SheetHost } from '@/components/ui';
import { RecordEditor } from '@/features/journal/components/editor/RecordEditor';
import {
  JournalOutboxContext,
  UnsyncedItemsContext,
} from '@/features/journal/hooks/useJournalOutbox';
import { createJournalOutbox } from '@/features/journal/services/journalOutbox';
import { AccountContext } from '@/hooks/useAccount';
import { ConfirmationContext } from '@/hooks/useConfirm';
import { DependenciesContext, type AppDependencies } from '@/hooks/useDependencies';
import { FieldsContext } from '@/hooks/useFields';
import { UnitSystemContext } from '@/hooks/useUnitSystem';
import type { Device } from '@/platform/device';
import { readDevAddresses } from '@dev/addresses';
import { createDeviceMediaStore } from '@dev/createDeviceMediaStore';
import { createSampleImagery } from '@dev/createEmulatorBackend';
import type { Field } from '@domain/fields/field';
import { createNewDraft, type Draft } from '@domain/journal/draft';
import type { EntryType } from '@domain/journal/record';

const ACCOUNT = { userId: 'author', email: 'author@wildacre.example' };
const Stack = createNativeStackNavigator();

function EditorStack({ draft }: { draft: Draft }) {
  return (
    <NavigationContainer initialState={{ routes: [{ name: 'Journal' }, { name: 'Editor' }] }}>
      <SheetHost>
        <Stack.Navigator>
          <Stack.Screen name="Journal">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor">{() => <RecordEditor initialDraft={draft} />}</Stack.Screen>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}

/** Renders the editor of a new entry by user `author`, with no back end. The outbox never flushes. */
export async function renderRecordEditor(device: Device, type: EntryType, fields: Field[] = []) {
  const outbox = createJournalOutbox({
    ...device,
    userId: ACCOUNT.userId,
    mediaStore: createDeviceMediaStore(device.files),
    syncJournal: jest.fn(),
  });
  // A finite `gcTime` leaves timers that outlive the test.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const draft = createNewDraft({
    recordId: 'record',
    type,
    unitSystem: 'metric',
    nowMs: Date.now(),
  });
  const satelliteImagery = createSampleImagery(readDevAddresses());

  await renderAsync(
    <DependenciesContext value={{ device, satelliteImagery } as AppDependencies}>
      <QueryClientProvider client={queryClient}>
        <AccountContext value={ACCOUNT}>
          <UnitSystemContext value={{ unitSystem: 'metric', setUnitSystem: jest.fn() }}>
            <FieldsContext value={fields}>
              <ConfirmationContext value={jest.fn()}>
                <JournalOutboxContext value={outbox}>
                  <UnsyncedItemsContext value={new Map()}>
                    <EditorStack draft={draft} />
                  </UnsyncedItemsContext>
                </JournalOutboxContext>
              </ConfirmationContext>
            </FieldsContext>
          </UnitSystemContext>
        </AccountContext>
      </QueryClientProvider>
    </DependenciesContext>,
  );
  return outbox;
}
