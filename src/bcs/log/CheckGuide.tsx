import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { Checkpoints } from './Checkpoints';

type Props = { catName: string; isExpandedByDefault: boolean };

/** How to assess body condition. It follows `isExpandedByDefault` until the owner toggles it. */
export function CheckGuide({ catName, isExpandedByDefault }: Props) {
  const [isExpandedByOwner, setIsExpandedByOwner] = useState<boolean>();
  const isExpanded = isExpandedByOwner ?? isExpandedByDefault;
  return (
    <View>
      <Divider />
      <Touchable
        aria-label="How to check"
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByOwner(!isExpanded)}
        style={styles.header}
      >
        <Icon name="hand-left-outline" size={20} color="primary" />
        <AppText isStrong style={styles.title}>
          How to check
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.content}>
          <Checkpoints
            ribs={`While ${catName} stands, run flat fingers lightly along both sides of the chest.`}
            fromAbove="Look down for a waist between the ribs and the hips."
            fromSide="Crouch and see whether the belly rises toward the back legs."
          />
          <AppText variant="label" color="textMuted">
            A loose pouch of skin on the belly is normal on its own. With a long coat, trust your hands over
            your eyes.
          </AppText>
        </View>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
