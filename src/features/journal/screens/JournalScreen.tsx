import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { IconButton, ScreenLayout } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useField } from '@/hooks/useFields';

import { AddEntrySheet } from '../components/history/AddEntrySheet';
import { HistoryFilters, type HistorySelection } from '../components/history/HistoryFilters';
import { JournalHistory } from '../components/history/JournalHistory';
import { useJournalExport } from '../hooks/useJournalExport';

export function JournalScreen() {
  const navigation = useAppNavigation();
  const journalExport = useJournalExport();
  const [chosenSelection, setSelection] = useState<HistorySelection>({});
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const field = useField(chosenSelection.fieldId);
  const isFieldMissing = Boolean(chosenSelection.fieldId) && !field;
  const selection = isFieldMissing ? { ...chosenSelection, fieldId: undefined } : chosenSelection;
  const openAddSheet = () => setIsAddSheetOpen(true);

  return (
    <ScreenLayout
      title="Journal"
      isRoot
      actions={
        <>
          <IconButton
            icon={ScanSearch}
            label="Identify a species"
            variant="onDark"
            onPress={() => navigation.navigate('Identify')}
          />
          <IconButton
            icon={Share}
            label="Export to a spreadsheet"
            variant="onDark"
            isLoading={journalExport.isPending}
            onPress={() => journalExport.mutate()}
          />
          <IconButton
            icon={Plus}
            label="Add entry"
            variant="light"
            size={36}
            onPress={openAddSheet}
          />
        </>
      }
    >
      <HistoryFilters selection={selection} hasFieldFilter onChange={setSelection} />
      <JournalHistory
        field={field}
        selection={selection}
        onAdd={openAddSheet}
        onClearFilters={() => setSelection({})}
      />
      {isAddSheetOpen && (
        <AddEntrySheet fieldId={field?.id} onClose={() => setIsAddSheetOpen(false)} />
      )}
    </ScreenLayout>
  );
}
