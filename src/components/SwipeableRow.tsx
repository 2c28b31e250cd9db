import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useColors } from '../theme/useColors';
import { DELETE_FAILURE_MESSAGE } from '../utils/errors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { useRunAction } from './useRunAction';

type Props = ListRowProps & {
  /** The accessible name of the delete action, such as "Delete weigh-in of Jan 3". */
  deleteLabel: string;
  /** Without it the row does not swipe, as for a read-only cat. A rejection is shown in the snackbar. */
  onDelete?: () => Promise<unknown>;
};

/** A row that reveals Delete on a swipe. Screen readers get it as a custom action. */
export function SwipeableRow({ deleteLabel, onDelete, ...rowProps }: Props) {
  const colors = useColors();
  const runAction = useRunAction();
  const isOpenRef = useRef(false);
  if (!onDelete) return <ListRow {...rowProps} />;

  const deleteRecord = () => void runAction(onDelete, DELETE_FAILURE_MESSAGE);
  const renderDeleteButton = (_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) => (
    <Touchable
      aria-label={deleteLabel}
      onPress={() => {
        swipeable.close();
        deleteRecord();
      }}
      style={[styles.deleteButton, { backgroundColor: colors.dangerTint }]}
    >
      <Icon name="trash-outline" size={20} color="danger" />
      <AppText variant="control" color="danger">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isOpenRef.current = true)}
      onSwipeableClose={() => (isOpenRef.current = false)}
      renderRightActions={renderDeleteButton}
    >
      <View style={{ backgroundColor: colors.background }}>
        <ListRow
          {...rowProps}
          // A tap on an open row only closes it.
          onPress={() => !isOpenRef.current && rowProps.onPress?.()}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={deleteRecord}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: { width: 88, alignItems: 'center' },
});
