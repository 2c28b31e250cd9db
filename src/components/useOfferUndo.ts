import { useCallback } from 'react';

import { useShowSnackbar } from './Snackbar';
import { useRunAction } from './useRunAction';

/** Returns a function that shows `text` with an Undo action that calls `undo`. */
export function useOfferUndo() {
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  return useCallback(
    (text: string, undo: () => Promise<unknown>) =>
      showSnackbar({
        text,
        action: { label: 'Undo', onPress: () => runAction(undo, 'That could not be undone.') },
      }),
    [showSnackbar, runAction],
  );
}
