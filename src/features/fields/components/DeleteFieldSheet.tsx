import { ActionButton, AppText, ErrorNotice, Sheet, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCallable } from '@/hooks/useCallable';
import type { Field } from '@domain/fields/field';
import { deleteFieldContract } from '@domain/fields/fieldContracts';

export function DeleteFieldSheet({ field, onClose }: { field: Field; onClose: () => void }) {
  const navigation = useAppNavigation();
  const deletion = useCallable(deleteFieldContract, {
    onSuccess() {
      showToast(`${field.name} was deleted`);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Sheet title="Delete this field?" subtitle={field.name} onClose={onClose}>
      <AppText variant="body" color="textSecondary">
        Its land data, plan and advisor chats are deleted for every member. Journal entries are
        kept, without a field. This can’t be undone.
      </AppText>
      <ErrorNotice error={deletion.error} />
      <ActionButton
        label="Delete field"
        variant="destructive"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({ fieldId: field.id })}
      />
      <ActionButton label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
