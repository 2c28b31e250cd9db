import { router } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { useShowSnackbar } from '../components/Snackbar';
import { useRunAction } from '../components/useRunAction';
import type { DataContext } from '../services/dataContext';
import { useServices } from '../services/ServicesContext';
import { useToday } from '../services/useToday';
import type { Reminder } from './reminder';
import { findReminderCat } from './reminderPlan';
import { createReminderReconciler } from './reminderReconciler';
import { loadReminderState, REMINDER_TABLES } from './reminderState';

const LOG_ROUTES = { feeding: '/log-meal', weighIn: '/log-weight' } as const;

/** Does nothing if every cat that `reminder` names has been deleted or has become read-only. */
async function openReminder(context: DataContext, reminder: Reminder) {
  const cat = findReminderCat(await loadReminderState(context), reminder);
  if (!cat) return;
  // `navigate` would replace the parameters of an open form of the same route and discard its edits.
  router.push({ pathname: LOG_ROUTES[reminder.kind], params: { catId: cat.id } });
  await context.preferences.set(SELECTED_CAT_ID, cat.id);
}

function useReminderTaps() {
  const services = useServices();
  const runAction = useRunAction();
  useEffect(
    () =>
      services.notifications.subscribeToTaps((reminder) => {
        void runAction(() => openReminder(services, reminder), 'The reminder could not be opened.');
      }),
    [services, runAction],
  );
}

function useReminderReconciliation() {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const reconcileReminders = useMemo(() => createReminderReconciler(services), [services]);
  const isFailureReportedRef = useRef(false);

  useEffect(() => {
    // Consecutive failures are reported once, so that they do not replace each later Undo message.
    async function syncReminders() {
      try {
        await reconcileReminders();
        isFailureReportedRef.current = false;
      } catch {
        if (isFailureReportedRef.current) return;
        isFailureReportedRef.current = true;
        showSnackbar({
          text: 'Your reminders could not be updated.',
          action: { label: 'Try again', onPress: retrySync },
        });
      }
    }
    function retrySync() {
      isFailureReportedRef.current = false;
      void syncReminders();
    }

    void syncReminders();
    const subscriptions = [
      services.subscribeToForeground(syncReminders),
      services.preferences.subscribe(syncReminders),
      services.notifications.subscribeToPermissionRequests(syncReminders),
      services.database.subscribe((changedTables) => {
        if (REMINDER_TABLES.some((tableName) => changedTables.has(tableName))) void syncReminders();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, reconcileReminders, showSnackbar, today]);
}

/** Keeps the system's notifications current with the records and the settings, and opens a tapped one. */
export function useReminderSync(): void {
  useReminderReconciliation();
  useReminderTaps();
}
