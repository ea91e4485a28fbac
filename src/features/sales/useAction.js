import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../ui/Toast';

/** A write that has no form: `run` starts it, and a failure shows as a toast. */
export function useAction(perform) {
  const { mutate, isPending } = useMutation({ mutationFn: perform, onError: showErrorToast });
  return { run: (argument) => mutate(argument), isRunning: isPending };
}
