import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { SectionHeader } from '../components/SectionHeader';
import { PremiumSettings } from '../premium/PremiumSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { WeightUnitControl } from './WeightUnitControl';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <SectionHeader title="General" />
      <ListRow
        icon="scale-outline"
        title="Weight unit"
        action={
          <View style={styles.unitControl}>
            <WeightUnitControl />
          </View>
        }
      />
      <Divider />
      <ListRow
        icon="paw-outline"
        title="Your cats"
        subtitle="Profiles, goals and targets"
        hasChevron
        onPress={() => router.navigate('/cats')}
      />
      <Divider />
      <ListRow
        icon="restaurant-outline"
        title="My foods"
        subtitle="The foods that you added"
        hasChevron
        onPress={() => router.navigate('/my-foods')}
      />
      <ReminderSettings />
      <PremiumSettings />
      <SectionHeader title="Your data" />
      <ListRow
        icon="share-outline"
        title="Export a backup"
        subtitle="All records and photos in one file"
        hasChevron
        onPress={() => router.navigate('/export-backup')}
      />
      <Divider />
      <ListRow
        icon="download-outline"
        title="Restore from backup"
        subtitle="For example on a new phone"
        hasChevron
        onPress={() => router.navigate('/restore-backup')}
      />
      <Divider />
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        isDestructive
        hasChevron
        onPress={() => router.navigate('/delete-all')}
      />
      <SectionHeader title="Tabbyweight" />
      <ListRow
        icon="information-circle-outline"
        title="About"
        subtitle="Privacy, sources and licences"
        value={version}
        hasChevron
        onPress={() => router.navigate('/about')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ unitControl: { width: 132 } });
