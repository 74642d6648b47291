import { createRequiredContext } from '@/hooks/createRequiredContext';

interface PasswordReset {
  /** True between the code sign-in of "Forgot password" and the choice of a new password. */
  isResetPending: boolean;
  setIsResetPending: (isResetPending: boolean) => void;
}

export const [PasswordResetContext, usePendingPasswordReset] =
  createRequiredContext<PasswordReset>('PasswordResetContext');
