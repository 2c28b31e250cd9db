import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';
import { useInvalidFieldLabel } from './invalidFieldLabels';

type Props = PropsWithChildren<{ label?: string; hint?: string; error?: string }>;

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Props) {
  useAnnouncement(error);
  useInvalidFieldLabel(error ? label : undefined);
  return (
    <View style={styles.field}>
      {label ? (
        <AppText isStrong variant="label">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="label" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm - 2 } });
