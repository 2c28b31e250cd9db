export { RootErrorBoundary as ErrorBoundary } from '../src/shell/FailureScreen';
export { RootStack as default } from '../src/shell/RootStack';

/** Keeps the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
