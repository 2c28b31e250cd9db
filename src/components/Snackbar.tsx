import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GUTTER, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { createRequiredContext } from '../utils/createRequiredContext';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Notice';

type Message = { text: string; action?: Action };

const MESSAGE_DURATION_MS = 8000;

const [MessageProvider, useMessage] = createRequiredContext<Message | null>('SnackbarMessage');

/** The hook returns a function that replaces the current message, or hides it when given null. */
const [SetterProvider, useShowSnackbar] =
  createRequiredContext<(message: Message | null) => void>('SnackbarSetter');
export { useShowSnackbar };

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SetterProvider value={setMessage}>
      <MessageProvider value={message}>{children}</MessageProvider>
    </SetterProvider>
  );
}

/** Shows the current message over the bottom of its parent, while its screen has focus. */
export function Snackbar() {
  const colors = useColors();
  const message = useMessage();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  const { text, action } = message;
  return (
    <View style={[styles.snackbar, { backgroundColor: colors.text }]}>
      <AppText variant="label" color="background" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Button
          variant="text"
          color="primaryTint"
          label={action.label}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: 14 },
});
