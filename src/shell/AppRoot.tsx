import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

const ROUTES = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The whole app. `children` render over it, with access to the services. */
export function AppRoot({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
      {children}
    </AppProviders>
  );
}
