import { router } from 'expo-router';

import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundScreen() {
  return (
    <Page title="Not found">
      <EmptyState
        illustration="error"
        title="This page is not here"
        message="The link may be out of date."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
