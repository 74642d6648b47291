import { createRequiredContext } from './createRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** Returns a function that asks the user before running `onConfirm`. */
export const [ConfirmationContext, useConfirm] =
  createRequiredContext<(request: ConfirmationRequest) => void>('ConfirmationContext');
