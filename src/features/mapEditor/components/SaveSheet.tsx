import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ActionButton, AppText, ErrorNotice, Notice, Sheet } from '@/components/ui';
import { FieldNameSheet } from '@/features/fields/components/FieldNameSheet';
import { useField } from '@/hooks/useFields';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { isOutlineSimplified } from '@domain/fields/fieldOutline';
import { formatAreaInBothUnits } from '@domain/format/units';

import type { DraftController } from '../hooks/useDraft';
import { useSaveDraft, type SaveOutcome } from '../hooks/useSaveDraft';

interface SaveSheetProps {
  editor: DraftController;
  isOpen: boolean;
  onSaved: (outcome: SaveOutcome) => void;
  onClose: () => void;
}

/** Names a new field, or confirms a changed boundary. It stays mounted, so a save outlives it. */
export function SaveSheet({ editor, isOpen, onSaved, onClose }: SaveSheetProps) {
  const { draft, shape } = editor;
  const field = useField(draft.fieldId);
  const isOnline = useIsOnline();
  const unitSystem = useUnitSystem();
  const save = useSaveDraft();
  if (!isOpen || !shape) return null;

  const subtitle = formatAreaInBothUnits(shape.areaHa, unitSystem);
  const saveDraft = (name: string) => save.mutate({ ...draft, name }, { onSuccess: onSaved });

  function handleClose() {
    if (save.isError) save.reset();
    onClose();
  }

  const offlineNotice = !isOnline && (
    <Notice
      tone="amber"
      icon={CloudOff}
      message="You’re offline. This stays on your phone and is saved when you reconnect."
    />
  );

  if (draft.isNewField) {
    return (
      <FieldNameSheet
        title="Name this field"
        subtitle={subtitle}
        initialName={draft.name}
        submitLabel="Save field"
        isSaving={save.isPending}
        error={save.error}
        notice={offlineNotice}
        onSubmit={saveDraft}
        onClose={name => {
          if (name !== draft.name) editor.updateDraft({ name });
          handleClose();
        }}
      />
    );
  }

  return (
    <Sheet title="Save this boundary?" subtitle={subtitle} onClose={handleClose}>
      <AppText variant="body" color="textSecondary">
        The land data and scores of {draft.name} will be worked out again for the new shape.
      </AppText>
      {draft.mode === 'draw' && field && isOutlineSimplified(field) && (
        <Notice message="The original boundary was simplified for editing. Saving replaces it with this simpler shape." />
      )}
      {offlineNotice}
      <ErrorNotice error={save.error} />
      <ActionButton
        label="Save boundary"
        isLoading={save.isPending}
        onPress={() => saveDraft(draft.name)}
      />
    </Sheet>
  );
}
