import type { Reminder, ReminderKind } from './reminder';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
  accessibilityLabel: name,
}));

export function getWeekdayName(isoWeekday: number): string | undefined {
  return WEEKDAY_NAMES[isoWeekday - 1];
}

/** "Miso", "Miso and Pixel" or "Miso, Biscuit and Pixel". */
function joinNames(names: readonly string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join();
}

export function describeReminder(
  kind: ReminderKind,
  catNames: readonly string[],
): Pick<Reminder, 'title' | 'body'> {
  const names = joinNames(catNames);
  return kind === 'feeding'
    ? { title: 'Feeding time', body: `No meal is logged for ${names} yet today.` }
    : { title: 'Weigh-in day', body: `It’s time to weigh ${names}.` };
}

export const PERMISSION_WORDING = {
  denied: {
    title: 'Notifications are off',
    message: 'To get reminders, allow notifications for Tabbyweight in your phone’s settings.',
    actionLabel: 'Open phone settings',
  },
  undetermined: {
    title: 'Reminders need your permission',
    message: 'Your reminders are on, but this phone doesn’t allow Tabbyweight to show them yet.',
    actionLabel: 'Allow notifications',
  },
};
