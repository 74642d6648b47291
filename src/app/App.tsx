import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { DependenciesContext, type AppDependencies } from '@/hooks/useDependencies';

import { CrashScreen } from './CrashScreen';
import { SessionSwitch } from './SessionSwitch';
import { useDeviceState } from './useDeviceState';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  useDeviceState(dependencies);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={error => dependencies.device.crashReporter.captureError(error)}
          >
            <SessionSwitch />
          </ErrorBoundary>
          <ToastHost />
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
