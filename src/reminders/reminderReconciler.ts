import type { DataContext } from '../services/dataContext';
import type { Notifications } from '../services/notifications';
import { createTaskQueue } from '../utils/taskQueue';
import type { Reminder } from './reminder';
import { isReminderApplicable, planReminders } from './reminderPlan';
import { loadReminderState } from './reminderState';

function isSameReminder(left: Reminder, right: Reminder): boolean {
  return (
    left.id === right.id &&
    left.timestamp === right.timestamp &&
    left.title === right.title &&
    left.body === right.body &&
    left.catIds.join() === right.catIds.join()
  );
}

/** Returns a function that makes the system's notifications match the plan. Its runs never overlap. */
export function createReminderReconciler(context: DataContext & { notifications: Notifications }) {
  const { notifications } = context;
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  // A force stop on Android cancels the alarms but leaves them listed, so the first run schedules all again.
  let isPendingListReliable = false;

  async function applyPlan() {
    const [permission, pending, delivered] = await Promise.all([
      notifications.getPermission(),
      notifications.listPending(),
      notifications.listDelivered(),
    ]);
    const state = await loadReminderState(context);
    const plan = permission === 'granted' ? planReminders(state) : [];
    const obsolete = pending.filter(({ id }) => !plan.some((planned) => planned.id === id));
    const inapplicable = delivered.filter((reminder) => !isReminderApplicable(state, reminder));
    const missing = plan.filter(
      (planned) => !isPendingListReliable || !pending.some((reminder) => isSameReminder(reminder, planned)),
    );

    // Removals finish first, to stay within the pending limit. A failed call does not stop the others.
    const removals = await Promise.allSettled([
      ...obsolete.map(({ id }) => notifications.cancel(id)),
      ...inapplicable.map(({ id }) => notifications.dismiss(id)),
    ]);
    const additions = await Promise.allSettled(missing.map((reminder) => notifications.schedule(reminder)));
    const failure = [...removals, ...additions].find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    isPendingListReliable = true;
  }

  return function reconcileReminders(): Promise<void> {
    // A run that has not started yet will read the latest state, so callers share it.
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return applyPlan();
    });
    return queuedRun;
  };
}
