import { useRef, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills a tab, which ends above the tab bar, and keeps `children` above the keyboard. */
export function TabKeyboardView({ children }: PropsWithChildren) {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView measures itself relative to its parent, which starts below the cat header.
  const [topOffset, setTopOffset] = useState(0);
  return (
    <View
      ref={containerRef}
      onLayout={() => containerRef.current?.measureInWindow((_x, y) => setTopOffset(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
