import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import { GUIDELINE_SOURCES } from '../calories/targetWording';
import { Avatar } from '../cats/CatAvatar';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { SectionHeader } from '../components/SectionHeader';
import { FOOD_SOURCES } from '../foods/foodSources';
import { GUTTER, SPACING } from '../theme/tokens';
import { PRIVACY_PARAGRAPHS } from './privacyStatement';

const GUIDELINE_PARAGRAPHS = [
  `Calorie targets follow the ${GUIDELINE_SOURCES.join(' and the ')}. Body condition uses the WSAVA 9-point scale.`,
  'They are estimates for a healthy cat, and do not replace your vet’s advice.',
];

function TextSection({ title, paragraphs }: { title: string; paragraphs: readonly string[] }) {
  return (
    <>
      <SectionHeader title={title} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </>
  );
}

export function AboutScreen() {
  return (
    <Page title="About">
      <View style={styles.identity}>
        <Avatar uri={null} size={88} />
        <AppText variant="title">Tabbyweight</AppText>
        <AppText color="textMuted">Version {version}</AppText>
      </View>
      <TextSection title="Privacy" paragraphs={PRIVACY_PARAGRAPHS} />
      <TextSection title="Guidelines" paragraphs={GUIDELINE_PARAGRAPHS} />
      <TextSection
        title="Food data"
        paragraphs={['Recipes change, so the label on your pack comes first. The figures are from:']}
      />
      {FOOD_SOURCES.map(({ id, name, description, url, licenseName }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`${description}\n${url.replace('https://', '')} · ${licenseName}`}
        />
      ))}
      <Divider />
      <ListRow
        icon="document-text-outline"
        title="Licences"
        subtitle="Food data, font and libraries"
        hasChevron
        onPress={() => router.navigate('/licenses')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xl },
  paragraph: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
