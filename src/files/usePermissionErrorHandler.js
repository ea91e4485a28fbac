import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { PermissionDeniedError } from '../adapters/errors';
import { confirmAction } from '../ui/overlays/Dialog';
import { showErrorToast } from '../ui/overlays/Toast';

/** @returns A function that offers the system settings for a denied permission, or shows the error. */
export function usePermissionErrorHandler({ title, message }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return async function handleError(error) {
    if (!(error instanceof PermissionDeniedError)) {
      showErrorToast(error);
      return;
    }
    const confirmLabel = t('actions.openSettings');
    if (await confirmAction({ title, message, confirmLabel })) system.openSettings();
  };
}
