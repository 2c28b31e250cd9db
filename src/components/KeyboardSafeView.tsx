import { useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/useColors';

/** Fills a screen that reaches the bottom of the window, and keeps `children` above the home bar and the keyboard. */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  // KeyboardAvoidingView measures itself relative to its parent, and an iOS sheet starts below the top of the window.
  const topOffset = Math.max(0, windowHeight - height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
