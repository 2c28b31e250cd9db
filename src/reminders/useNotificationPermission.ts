import { useEffect, useState } from 'react';

import { useRunAction } from '../components/useRunAction';
import type { NotificationPermission } from '../services/notifications';
import { useServices } from '../services/ServicesContext';

/** Tracks the permission. It is null until it has been read, and while the system's prompt is open. */
export function useNotificationPermission() {
  const { notifications, subscribeToForeground } = useServices();
  const runAction = useRunAction();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);

  useEffect(() => {
    // The reconciler makes the same call and reports its failure.
    const refreshPermission = () =>
      notifications.getPermission().then(setPermission, () => setPermission(null));
    void refreshPermission();
    const subscriptions = [
      subscribeToForeground(refreshPermission),
      notifications.subscribeToPermissionRequests(refreshPermission),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, subscribeToForeground]);

  /** Resolves to the owner's answer, or to null after a failure, which it reports. */
  async function requestPermission(): Promise<NotificationPermission | null> {
    let answer: NotificationPermission | null = null;
    setIsRequesting(true);
    await runAction(async () => {
      answer = await notifications.requestPermission();
      setPermission(answer);
    }, 'Notifications could not be turned on. Please try again.');
    setIsRequesting(false);
    return answer;
  }

  return { permission: isRequesting && permission === 'undetermined' ? null : permission, requestPermission };
}
