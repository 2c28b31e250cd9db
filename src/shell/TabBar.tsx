import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export const TABS = [
  { name: 'index', label: 'Today', icon: 'today' },
  { name: 'weight', label: 'Weight', icon: 'analytics' },
  { name: 'bcs', label: 'BCS', icon: 'paw' },
  { name: 'reports', label: 'Reports', icon: 'document-text' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText variant="control" color={color} numberOfLines={1}>
              {label}
            </AppText>
            <View style={[styles.underline, isSelected && { backgroundColor: colors.primary }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  underline: { width: 32, height: 3, borderRadius: 2 },
});
