import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { Notice } from '../components/Notice';
import { SectionHeader } from '../components/SectionHeader';
import { SwitchRow } from '../components/SwitchRow';
import { useRunAction } from '../components/useRunAction';
import { usePreference } from '../preferences/usePreference';
import { useServices } from '../services/ServicesContext';
import { GUTTER, SPACING } from '../theme/tokens';
import {
  hasEnabledReminder,
  REMINDER_SETTINGS,
  updateReminderSettings,
  type ReminderSchedule,
} from './reminderPreferences';
import { PERMISSION_WORDING } from './reminderWording';
import { TimeRow, WeekdayRow } from './ScheduleRows';
import { useNotificationPermission } from './useNotificationPermission';

type BannerProps = { permission: keyof typeof PERMISSION_WORDING; onPress(): void };

function PermissionBanner({ permission, onPress }: BannerProps) {
  const { title, message, actionLabel } = PERMISSION_WORDING[permission];
  return (
    <Notice
      isInset
      tone="warning"
      icon="notifications-off-outline"
      title={title}
      actions={[{ label: actionLabel, onPress }]}
    >
      {message}
    </Notice>
  );
}

/** The Reminders section of Settings. */
export function ReminderSettings() {
  const { preferences, openSystemSettings } = useServices();
  const schedule = usePreference(REMINDER_SETTINGS);
  const { permission, requestPermission } = useNotificationPermission();
  const runAction = useRunAction();

  async function saveChanges(changes: Partial<ReminderSchedule>) {
    const isSaved = await runAction(() => updateReminderSettings(preferences, changes));
    if (isSaved && (changes.feedingEnabled || changes.weighEnabled)) await requestPermission();
  }

  return (
    <>
      <SectionHeader title="Reminders" />
      <AppText variant="label" color="textMuted" style={styles.explanation}>
        A reminder stays silent once that day’s meal or weigh-in is logged.
      </AppText>
      {permission === 'denied' && <PermissionBanner permission="denied" onPress={openSystemSettings} />}
      {permission === 'undetermined' && hasEnabledReminder(schedule) && (
        <PermissionBanner permission="undetermined" onPress={requestPermission} />
      )}
      <SwitchRow
        icon="restaurant-outline"
        title="Feeding reminder"
        subtitle="Every day"
        isOn={schedule.feedingEnabled}
        onChange={(feedingEnabled) => saveChanges({ feedingEnabled })}
      />
      {schedule.feedingEnabled && (
        <TimeRow
          label="Feeding time"
          value={schedule.feedingTime}
          onChange={(feedingTime) => saveChanges({ feedingTime })}
        />
      )}
      <Divider />
      <SwitchRow
        icon="scale-outline"
        title="Weigh-in reminder"
        subtitle="Once a week"
        isOn={schedule.weighEnabled}
        onChange={(weighEnabled) => saveChanges({ weighEnabled })}
      />
      {schedule.weighEnabled && (
        <>
          <WeekdayRow
            label="Weigh-in day"
            value={schedule.weighDay}
            onChange={(weighDay) => saveChanges({ weighDay })}
          />
          <TimeRow
            label="Weigh-in time"
            value={schedule.weighTime}
            onChange={(weighTime) => saveChanges({ weighTime })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs } });
