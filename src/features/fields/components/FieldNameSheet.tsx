import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton, ErrorNotice, FormInput, Sheet } from '@/components/ui';
import { fieldNameSchema, MAX_FIELD_NAME_LENGTH } from '@domain/fields/fieldContracts';

const formSchema = z.object({ name: fieldNameSchema });

interface FieldNameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  submitLabel: string;
  isSaving: boolean;
  error: Error | null;
  /** Shown above the submit button. */
  notice?: ReactNode;
  onSubmit: (name: string) => void;
  /** Receives the text that was typed, so that the caller can keep it. */
  onClose: (typedName: string) => void;
}

export function FieldNameSheet({
  title,
  subtitle,
  initialName,
  submitLabel,
  isSaving,
  error,
  notice,
  onSubmit,
  onClose,
}: FieldNameSheetProps) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });

  function handleSubmit() {
    if (!isSaving) void form.handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={() => onClose(form.getValues('name'))}>
      <FormInput
        control={form.control}
        name="name"
        label="Field name"
        placeholder="North meadow"
        autoCapitalize="words"
        maxLength={MAX_FIELD_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      {notice}
      <ErrorNotice error={error} />
      <ActionButton label={submitLabel} isLoading={isSaving} onPress={handleSubmit} />
    </Sheet>
  );
}
