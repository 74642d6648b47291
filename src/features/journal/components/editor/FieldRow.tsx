import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import { IconTile, ListRow, OptionSheet } from '@/components/ui';
import { useField, useFields } from '@/hooks/useFields';
import type { Field } from '@domain/fields/field';
import { getDraftFieldId } from '@domain/journal/draftContent';

import type { RecordEditorState } from '../../hooks/useRecordEditor';

function describeField(field: Field | null, isSuggested: boolean): string {
  if (!field) return 'Only you can see this entry';
  const source = isSuggested ? 'Suggested by location' : 'Field';
  return field.memberIds.length > 1 ? `${source} · members can see this entry` : source;
}

export function FieldRow({ editor: { draft, updateDraft } }: { editor: RecordEditorState }) {
  const fields = useFields();
  const field = useField(getDraftFieldId(draft, fields));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [{ id: null, name: 'No field' }, ...fields].map(({ id, name }) => ({
    label: name,
    isSelected: id === (field?.id ?? null),
    onSelect: () => updateDraft({ fieldId: id, isFieldSuggested: false }),
  }));

  return (
    <>
      <ListRow
        title={field?.name ?? 'No field'}
        subtitle={describeField(field, draft.isFieldSuggested)}
        leading={<IconTile icon={MapIcon} tone={field ? 'green' : 'neutral'} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet title="Field" options={options} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
