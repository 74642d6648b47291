import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createEmptyDraft } from '@domain/fields/fieldDraft';

import type { ImportController } from './useBoundaryImport';
import type { DraftController } from './useDraft';
import type { SaveOutcome } from './useSaveDraft';

/** The steps after Continue: the save sheet, the offer of a file's next polygon, and leaving. */
export function useSaveFlow(editor: DraftController, fileImport: ImportController) {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [lastOutcome, setLastOutcome] = useState<SaveOutcome | null>(null);

  function closeEditor({ draft, isQueued }: SaveOutcome) {
    setLastOutcome(null);
    editor.allowLeaving();
    if (isQueued) showToast('Saved on this phone for now');
    if (isQueued || !draft.isNewField) return navigation.goBack();

    // Field Detail opens inside the Fields tab, so that the tab bar stays visible.
    const params = { screen: 'FieldDetail', params: { fieldId: draft.fieldId } };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'FieldsTab', params }));
  }

  return {
    isSheetOpen,
    /** Set after saving an upload whose file has another polygon. */
    lastOutcome,
    closeEditor,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
    handleSaved: (outcome: SaveOutcome) => {
      setIsSheetOpen(false);
      const isNewUpload = outcome.draft.mode === 'upload' && outcome.draft.isNewField;
      if (isNewUpload && fileImport.hasMorePolygons) setLastOutcome(outcome);
      else closeEditor(outcome);
    },
    startNextField: () => {
      setLastOutcome(null);
      editor.updateDraft(createEmptyDraft(createUuid(), 'upload'));
      fileImport.readNextPolygon();
    },
  };
}
