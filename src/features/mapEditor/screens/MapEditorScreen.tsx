import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { FieldGate } from '@/components/FieldGate';
import { useDraftOutbox } from '@/features/fields/hooks/useFieldDrafts';
import { useField } from '@/hooks/useFields';
import type { RootStackScreenProps } from '@/navigation/types';
import { createEditDraft, createEmptyDraft } from '@domain/fields/fieldDraft';

import { MapEditor } from '../components/MapEditor';

export function MapEditorScreen({ navigation, route }: RootStackScreenProps<'MapEditor'>) {
  const { fieldId = '', mode = 'draw' } = route.params;
  const outbox = useDraftOutbox();
  const field = useField(fieldId);
  const [initialDraft] = useState(() => {
    if (!fieldId) return createEmptyDraft(createUuid(), mode);
    return outbox.getItem(fieldId)?.payload ?? (field && createEditDraft(field));
  });

  // On iOS, dragging a vertex to the right would otherwise start the back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (!initialDraft) return <FieldGate fieldId={fieldId}>{() => null}</FieldGate>;
  return <MapEditor initialDraft={initialDraft} />;
}
