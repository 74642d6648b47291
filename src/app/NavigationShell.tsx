import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { SheetHost } from '@/components/ui';
import { ConfirmationContext, type ConfirmationRequest } from '@/hooks/useConfirm';
import { useDevice } from '@/hooks/useDependencies';
import { colors } from '@/theme';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

/** Hosts a navigator, and the sheets that cover it. */
export function NavigationShell({ children }: { children: ReactNode }) {
  const { splashScreen } = useDevice();
  const [confirmation, setConfirmation] = useState<ConfirmationRequest | null>(null);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={splashScreen.hide}
    >
      <ConfirmationContext value={setConfirmation}>
        <SheetHost>
          {children}
          {confirmation && (
            <ConfirmationSheet request={confirmation} onClose={() => setConfirmation(null)} />
          )}
        </SheetHost>
      </ConfirmationContext>
    </NavigationContainer>
  );
}
