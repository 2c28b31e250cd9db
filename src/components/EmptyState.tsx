import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './artwork/Illustration';
import { Button } from './Button';
import type { Action } from './Notice';

type Props = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  /** Uses a smaller illustration, for one section of a screen. */
  isCompact?: boolean;
};

export function EmptyState({ illustration, title, message, action, isCompact }: Props) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <Illustration name={illustration} width={isCompact ? 128 : 200} />
      <AppText role="heading" variant={isCompact ? 'body' : 'heading'} isStrong isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant={isCompact ? 'label' : 'body'} color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button variant="secondary" label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
  action: { marginTop: SPACING.sm },
});
