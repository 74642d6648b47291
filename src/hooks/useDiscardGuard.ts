import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

interface DiscardGuardOptions {
  hasUnsavedWork: boolean;
  title: string;
  message: string;
  cancelLabel?: string;
  onDiscard?: () => void;
}

/** Asks before the screen closes with unsaved work. Call `allowLeaving` once the work is saved. */
export function useDiscardGuard({
  hasUnsavedWork,
  title,
  message,
  cancelLabel = 'Keep editing',
  onDiscard,
}: DiscardGuardOptions) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) return navigation.dispatch(action);
    confirm({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel,
      isDestructive: true,
      onConfirm() {
        onDiscard?.();
        navigation.dispatch(action);
      },
    });
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  return { allowLeaving };
}
