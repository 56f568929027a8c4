import { useCallback } from 'react';
import { useServices } from './ServicesContext';
import { useSnackbar } from './SnackbarContext';

/** Returns a function that copies text and reports the outcome to the user. */
export function useCopyText(): (text: string) => void {
  const services = useServices();
  const showMessage = useSnackbar();
  return useCallback(
    text => {
      services.copyText(text).then(
        () => showMessage('Copied'),
        () => showMessage('The text could not be copied.'),
      );
    },
    [services, showMessage],
  );
}
