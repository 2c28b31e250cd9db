import { useCallback } from 'react';

import { getUserMessage } from '../utils/errors';
import { useShowSnackbar } from './Snackbar';

/** Returns a function that runs `action` outside a form, reports a failure in the snackbar, and resolves to its success. */
export function useRunAction() {
  const showSnackbar = useShowSnackbar();
  return useCallback(
    async (action: () => Promise<unknown>, failureMessage = 'That could not be saved. Please try again.') => {
      try {
        await action();
        return true;
      } catch (error) {
        showSnackbar({ text: getUserMessage(error, failureMessage) });
        return false;
      }
    },
    [showSnackbar],
  );
}
