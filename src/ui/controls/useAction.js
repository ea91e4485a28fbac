import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { confirmAction } from '../overlays/Dialog';
import { showErrorToast } from '../overlays/Toast';

// A fast response can change or move the control between the two taps of a double tap.
export const DOUBLE_TAP_INTERVAL_MS = 700;

/**
 * An action that has no form. `run(argument)` calls `perform(argument)`, unless a call is pending
 * or a successful one started less than `DOUBLE_TAP_INTERVAL_MS` ago. The rows of a list share
 * one action, so that the guard also covers the row that moves under the finger.
 *
 * @param {(argument: any) => Promise<unknown>} perform
 * @param {object} [options]
 * @param {(argument: any) => object | null} [options.getConfirmation] Options of `confirmAction`.
 * @param {((error: Error) => void) | null} [options.onError] A toast by default. Pass null when
 *   the caller renders `error`.
 */
export function useAction(perform, { getConfirmation, onError = showErrorToast } = {}) {
  const blockedUntilRef = useRef(0);
  const mutation = useMutation({ mutationFn: (argument) => perform(argument) });

  async function run(argument) {
    const startedAt = Date.now();
    if (startedAt < blockedUntilRef.current) return;
    blockedUntilRef.current = Infinity;
    let blockedUntil = 0;
    try {
      const confirmation = getConfirmation?.(argument);
      if (confirmation && !(await confirmAction(confirmation))) return;
      await mutation.mutateAsync(argument);
      blockedUntil = startedAt + DOUBLE_TAP_INTERVAL_MS;
    } catch (error) {
      onError?.(error);
    } finally {
      blockedUntilRef.current = blockedUntil;
    }
  }

  return {
    run,
    isRunning: mutation.isPending,
    runningArgument: mutation.isPending ? mutation.variables : undefined,
    error: mutation.error,
  };
}

/**
 * An action whose `perform` calls `saveOptimistically`. It ignores a double tap, but takes the
 * next change while a request is pending.
 * @returns {(argument: any) => void}
 */
export function useOptimisticAction(perform) {
  const blockedUntilRef = useRef(0);
  return function run(argument) {
    if (Date.now() < blockedUntilRef.current) return;
    blockedUntilRef.current = Date.now() + DOUBLE_TAP_INTERVAL_MS;
    perform(argument).catch((error) => {
      blockedUntilRef.current = 0;
      showErrorToast(error);
    });
  };
}
