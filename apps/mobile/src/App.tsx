import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ApiContext } from './api/useApi';
import { Themed } from './components/Themed';
import { Toast } from './components/Toast';
import type { Services } from './device/services';
import { useSetting } from './hooks/useAppStore';
import { useBackgroundWork } from './hooks/useBackgroundWork';
import { ServicesContext, useServices } from './hooks/useServices';
import { Screens } from './navigation/Screens';
import { DictionaryGate } from './screens/launch/DictionaryGate';
import { LaunchFailed } from './screens/launch/LaunchFailed';
import { openStore } from './store/store';

// By default each answer waits for a timer, which costs a frame for each read of the dictionary.
notifyManager.setScheduler(notify => Promise.resolve().then(notify));

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary FallbackComponent={LaunchFailed}>
            <WithLearner />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function WithLearner(): ReactNode {
  const services = useServices();
  const [store] = useState(() => openStore(services));
  const [queries] = useState(() => new QueryClient());
  return (
    <Provider store={store}>
      <QueryClientProvider client={queries}>
        <ApiContext value={store.api}>
          <InChosenTheme />
        </ApiContext>
      </QueryClientProvider>
    </Provider>
  );
}

function InChosenTheme(): ReactNode {
  const [theme] = useSetting('theme');
  return (
    <Themed theme={theme}>
      <DictionaryGate>
        <Screens />
        <BackgroundWork />
      </DictionaryGate>
      <Toast />
    </Themed>
  );
}

/** A component of its own, so that what the work watches does not render the screens again. */
function BackgroundWork(): null {
  useBackgroundWork();
  return null;
}
