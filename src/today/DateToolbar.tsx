import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useServices } from '../services/ServicesContext';
import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useIsLargeText } from '../theme/useIsLargeText';
import { formatDayLabel, formatShortDate } from '../utils/dateFormat';
import { shiftDays, type LocalDate } from '../utils/localDate';

/** An inline picker needs a Done button: it cannot close on a change, because a new month is a change too. */
const IS_PICKER_INLINE = Platform.OS !== 'android';

type Props = { date: LocalDate; minimumDate: LocalDate; today: LocalDate; onChange(date: LocalDate): void };

/** Continues the tinted header. It steps one day at a time, or opens the system's date picker. */
export function DateToolbar({ date, minimumDate, today, onChange }: Props) {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatDayLabel(date, today);
  const closePicker = () => setIsPickerOpen(false);

  function changeDate(nextDate: LocalDate) {
    if (nextDate >= minimumDate && nextDate <= today) onChange(nextDate);
  }

  return (
    <View style={[styles.toolbar, { backgroundColor: colors.header }]}>
      <View style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          disabled={date <= minimumDate}
          onPress={() => changeDate(shiftDays(date, -1))}
        />
        <Touchable
          aria-label={`Day: ${label}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.day}
        >
          <AppText isStrong isCentered variant={isLargeText ? 'label' : 'body'} style={styles.label}>
            {isLargeText && date !== today ? formatShortDate(date, today) : label}
          </AppText>
          {!isLargeText && (
            <Icon name={isPickerOpen ? 'chevron-up' : 'calendar-outline'} size={18} color="primary" />
          )}
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next day"
          disabled={date >= today}
          onPress={() => changeDate(shiftDays(date, 1))}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          label="Day"
          mode="date"
          value={date}
          minimumDate={minimumDate}
          maximumDate={today}
          onChange={changeDate}
          onClose={closePicker}
        />
      )}
      {isPickerOpen && IS_PICKER_INLINE && <Button variant="secondary" label="Done" onPress={closePicker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  controls: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.button },
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
