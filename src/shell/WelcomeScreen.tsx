import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useCats } from '../cats/CatsContext';
import { AppText } from '../components/AppText';
import { Illustration } from '../components/artwork/Illustration';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { ScreenBody } from '../components/ScreenBody';
import { PRIVACY_SUMMARY } from '../settings/privacyStatement';
import { GUTTER, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export function WelcomeScreen() {
  const colors = useColors();
  const hasArchivedCats = useCats().length > 0;
  const footer = (
    <>
      <Button label="Add your cat" onPress={() => router.navigate('/cat-editor')} />
      <Button variant="text" label="Restore from backup" onPress={() => router.navigate('/restore-backup')} />
    </>
  );

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenBody footer={footer}>
        <View style={styles.hero}>
          <Illustration name="welcome" width={264} />
          <AppText role="heading" variant="title" isCentered>
            Tabbyweight
          </AppText>
          <AppText color="textMuted" isCentered>
            Catch weight gain early,{'\n'}and follow your vet’s plan.
          </AppText>
        </View>
        {hasArchivedCats && (
          <>
            <ListRow
              icon="archive-outline"
              title="Archived cats"
              hasChevron
              onPress={() => router.navigate('/cats')}
            />
            <ListRow
              icon="settings-outline"
              title="Settings"
              hasChevron
              onPress={() => router.navigate('/settings')}
            />
          </>
        )}
        <ListRow
          icon="analytics-outline"
          title="See the real trend"
          subtitle="A weekly weigh-in on any scale is enough."
        />
        <ListRow
          icon="restaurant-outline"
          title="Know how much to feed"
          subtitle="A daily calorie target that follows your cat’s weight and age."
        />
        <ListRow icon="lock-closed-outline" title="Private by design" subtitle={PRIVACY_SUMMARY} />
      </ScreenBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: GUTTER },
});
