import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { listCats } from '../cats/catRepository';
import { CatsProvider } from '../cats/CatsContext';
import { SnackbarProvider } from '../components/Snackbar';
import { NewerDatabaseError } from '../database/migrate';
import { useQuery } from '../database/useQuery';
import type { Services } from '../services/services';
import { ServicesProvider, type AppServices } from '../services/ServicesContext';
import { ColorsProvider } from '../theme/useColors';
import { FailureScreen } from './FailureScreen';
import { openDataContext } from './openDataContext';

type StartupState = { services: AppServices } | { error: unknown } | null;

function CatsLoader({ children }: PropsWithChildren) {
  const state = useQuery(listCats);
  const isReady = state.status === 'ready';
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (state.status === 'loading') return null;
  if (state.status === 'error') return <FailureScreen kind="openFailed" onRetry={state.retry} />;
  return <CatsProvider value={state.data}>{children}</CatsProvider>;
}

function ServicesLoader({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [state, setState] = useState<StartupState>(null);
  useEffect(() => {
    if (state !== null) return;
    openDataContext(services).then(
      (context) => setState({ services: { ...services, ...context } }),
      (error: unknown) => setState({ error }),
    );
  }, [services, state]);

  if (state === null) return null;
  if ('services' in state) return <ServicesProvider value={state.services}>{children}</ServicesProvider>;
  const kind = state.error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed';
  return <FailureScreen kind={kind} onRetry={() => setState(null)} />;
}

/** Opens the owner's data behind the splash screen, then provides it to `children`. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <ColorsProvider>
        <ServicesLoader services={services}>
          <CatsLoader>
            <SnackbarProvider>{children}</SnackbarProvider>
          </CatsLoader>
        </ServicesLoader>
      </ColorsProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
