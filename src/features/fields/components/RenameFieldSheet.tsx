import { useQueryClient } from '@tanstack/react-query';

import { useCallable } from '@/hooks/useCallable';
import type { Field } from '@domain/fields/field';
import { updateFieldContract } from '@domain/fields/fieldContracts';

import { cacheField } from '../services/fieldListCache';
import { FieldNameSheet } from './FieldNameSheet';

export function RenameFieldSheet({ field, onClose }: { field: Field; onClose: () => void }) {
  const queryClient = useQueryClient();
  const rename = useCallable(updateFieldContract, {
    onSuccess(renamedField) {
      cacheField(queryClient, renamedField);
      onClose();
    },
  });

  return (
    <FieldNameSheet
      title="Rename field"
      initialName={field.name}
      submitLabel="Save name"
      isSaving={rename.isPending}
      error={rename.error}
      onSubmit={name => rename.mutate({ fieldId: field.id, name, encodedPolygon: null })}
      onClose={onClose}
    />
  );
}
