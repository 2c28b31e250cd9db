import { router } from 'expo-router';

import { Notice } from '../components/Notice';
import { useShowSnackbar } from '../components/Snackbar';
import { useRunAction } from '../components/useRunAction';
import { usePreference } from '../preferences/usePreference';
import { useServices } from '../services/ServicesContext';
import { formatTime } from '../utils/dateFormat';
import {
  hasEnabledReminder,
  REMINDER_OFFER_ANSWERED,
  REMINDER_SETTINGS,
  updateReminderSettings,
} from './reminderPreferences';
import { getWeekdayName, PERMISSION_WORDING } from './reminderWording';
import { useNotificationPermission } from './useNotificationPermission';

function UnansweredOffer() {
  const { preferences, locale, openSystemSettings } = useServices();
  const schedule = usePreference(REMINDER_SETTINGS);
  const { permission, requestPermission } = useNotificationPermission();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  // Reminders are enabled before the offer is answered only after a restore from a backup.
  const isRestored = hasEnabledReminder(schedule);
  if (isRestored && permission !== 'undetermined') return null;

  async function acceptOffer() {
    const changes = isRestored ? {} : { feedingEnabled: true, weighEnabled: true };
    if (!(await runAction(() => updateReminderSettings(preferences, changes)))) return;
    const answer = await requestPermission();
    if (answer === 'granted') {
      showSnackbar({
        text: 'Reminders are on.',
        action: { label: 'Change times', onPress: () => router.navigate('/settings') },
      });
    } else if (answer === 'denied') {
      const { title, actionLabel } = PERMISSION_WORDING.denied;
      showSnackbar({ text: `${title}.`, action: { label: actionLabel, onPress: openSystemSettings } });
    }
  }

  const feedingTime = formatTime(schedule.feedingTime, locale.uses24HourClock);
  const weighTime = formatTime(schedule.weighTime, locale.uses24HourClock);
  const { title, message, actionLabel } = isRestored
    ? PERMISSION_WORDING.undetermined
    : {
        title: 'Would reminders help?',
        message: `Meals daily at ${feedingTime}, weigh-ins on ${getWeekdayName(schedule.weighDay)}s at ${weighTime}. They stay silent if you’ve already logged.`,
        actionLabel: 'Turn on reminders',
      };
  const declineOffer = () => runAction(() => preferences.set(REMINDER_OFFER_ANSWERED, true));

  return (
    <Notice
      isInset
      icon="notifications-outline"
      title={title}
      actions={[
        { label: actionLabel, onPress: acceptOffer },
        { label: 'No thanks', onPress: declineOffer },
      ]}
    >
      {message}
    </Notice>
  );
}

/** Offers reminders on Today until the owner answers once. */
export function ReminderOffer() {
  return usePreference(REMINDER_OFFER_ANSWERED) ? null : <UnansweredOffer />;
}
