import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { CatAvatar } from '../cats/CatAvatar';
import { AppText } from '../components/AppText';
import { HeaderBar } from '../components/HeaderBar';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { ReadOnlyBanner } from '../premium/ReadOnlyBanner';
import { SPACING } from '../theme/tokens';

export function CatHeader({ cat }: { cat: Cat }) {
  return (
    <View>
      <HeaderBar>
        <Touchable
          aria-label={`${cat.name}, switch or edit cats`}
          onPress={() => router.navigate('/cats')}
          style={styles.switcher}
        >
          <CatAvatar cat={cat} size={36} />
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {cat.name}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
      </HeaderBar>
      <ReadOnlyBanner cat={cat} />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  name: { flexShrink: 1 },
});
