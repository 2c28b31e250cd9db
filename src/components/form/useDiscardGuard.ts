import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '../../services/ServicesContext';

/** Asks before Close, Android Back or a swipe removes a screen that has unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
