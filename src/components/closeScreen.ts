import { router } from 'expo-router';

/** Goes back, or to Today if the screen was opened by a link and has no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
