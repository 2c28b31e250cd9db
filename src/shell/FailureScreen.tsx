import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { useColors } from '../theme/useColors';

const FAILURE_TEXTS = {
  openFailed: {
    title: 'Your records could not be opened',
    message:
      'Nothing has been changed or deleted. Check that your phone has some free space, then try again.',
  },
  newerDatabase: {
    title: 'Please update Tabbyweight',
    message:
      'Your records were saved by a newer version of the app. They are untouched, and will open after you update.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'Everything that you saved is still on this phone.',
  },
};

/** A full-screen failure. It depends on no provider, because any of them may be the cause. */
export function FailureScreen({ kind, onRetry }: { kind: keyof typeof FAILURE_TEXTS; onRetry(): void }) {
  const colors = useColors();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="error"
        {...FAILURE_TEXTS[kind]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailureScreen kind="renderFailed" onRetry={retry} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: 64 } });
