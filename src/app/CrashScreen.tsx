import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ActionButton, MessagePanel } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';

import { StartupPage } from './StartupPage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { splashScreen } = useDevice();
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <StartupPage>
      <MessagePanel
        icon={TriangleAlert}
        tone="amber"
        title="Something went wrong"
        message="Wildacre ran into a problem. Everything you saved is still on this phone."
      >
        <ActionButton label="Restart Wildacre" icon={RefreshCw} onPress={resetErrorBoundary} />
      </MessagePanel>
    </StartupPage>
  );
}
