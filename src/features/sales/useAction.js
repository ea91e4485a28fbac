import { useMutation } from '@tanstack/react-query';

import { confirmAction } from '../../ui/overlays/Dialog';
import { showErrorToast } from '../../ui/overlays/Toast';

/**
 * A write that has no form: `run(argument)` calls `perform`, and a failure shows as a toast.
 * When `getConfirmation(argument)` gives the options of a dialog, the member is asked first.
 */
export function useAction(perform, getConfirmation) {
  const { mutate, isPending } = useMutation({
    mutationFn: (argument) => perform(argument),
    onError: showErrorToast,
  });

  async function run(argument) {
    const confirmation = getConfirmation?.(argument);
    if (!confirmation || (await confirmAction(confirmation))) mutate(argument);
  }

  return { run, isRunning: isPending };
}
