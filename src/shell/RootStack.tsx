import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { useLifeStageSync } from '../cats/useLifeStageSync';
import { useEntitlementSync } from '../premium/useEntitlementSync';
import { useReminderSync } from '../reminders/useReminderSync';
import { DARK_COLORS } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useTimeZoneReload } from './useTimeZoneReload';

const MODAL_ROUTES = [
  'cat-editor',
  'cats',
  'calorie-target',
  'log-weight',
  'log-meal',
  'meal-amount',
  'food-editor',
  'my-foods',
  'scanner',
  'log-bcs',
  'paywall',
  'export-backup',
  'restore-backup',
  'delete-all',
];

/** Keeps the background synchronisation from re-rendering the navigator. */
function BackgroundSync() {
  useLifeStageSync();
  useEntitlementSync();
  useReminderSync();
  useTimeZoneReload();
  return null;
}

export function RootStack() {
  const colors = useColors();
  const baseTheme = colors === DARK_COLORS ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      text: colors.text,
    },
  };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
      </Stack>
      <BackgroundSync />
    </ThemeProvider>
  );
}
