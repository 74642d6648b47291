import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { FieldGate } from '@/components/FieldGate';
import { IconButton, ScreenLayout } from '@/components/ui';
import type { RootStackScreenProps } from '@/navigation/types';

import { AddEntrySheet } from '../components/history/AddEntrySheet';
import { HistoryFilters, type HistorySelection } from '../components/history/HistoryFilters';
import { JournalHistory } from '../components/history/JournalHistory';

export function FieldJournalScreen({ route }: RootStackScreenProps<'FieldJournal'>) {
  const [selection, setSelection] = useState<HistorySelection>({});
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const openAddSheet = () => setIsAddSheetOpen(true);

  return (
    <FieldGate fieldId={route.params.fieldId}>
      {field => (
        <ScreenLayout
          title="Journal"
          subtitle={field.name}
          actions={
            <IconButton
              icon={Plus}
              label="Add entry"
              variant="light"
              size={36}
              onPress={openAddSheet}
            />
          }
        >
          <HistoryFilters selection={selection} hasFieldFilter={false} onChange={setSelection} />
          <JournalHistory
            field={field}
            selection={selection}
            onAdd={openAddSheet}
            onClearFilters={() => setSelection({})}
          />
          {isAddSheetOpen && (
            <AddEntrySheet fieldId={field.id} onClose={() => setIsAddSheetOpen(false)} />
          )}
        </ScreenLayout>
      )}
    </FieldGate>
  );
}
