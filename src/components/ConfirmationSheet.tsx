import type { ConfirmationRequest } from '@/hooks/useConfirm';

import { ActionButton, AppText, Sheet } from './ui';

interface ConfirmationSheetProps {
  request: ConfirmationRequest;
  onClose: () => void;
}

export function ConfirmationSheet({ request, onClose }: ConfirmationSheetProps) {
  function handleConfirm() {
    onClose();
    request.onConfirm();
  }

  return (
    <Sheet title={request.title} onClose={onClose}>
      <AppText variant="body" color="textSecondary">
        {request.message}
      </AppText>
      <ActionButton
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <ActionButton label={request.cancelLabel ?? 'Cancel'} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
