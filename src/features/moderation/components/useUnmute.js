import { useTranslation } from 'react-i18next';

import { useAction } from '../../../ui/controls/useAction';
import { showToast } from '../../../ui/overlays/Toast';
import { unmuteMember } from '../api';

/** The action takes `{id, displayName}`. */
export function useUnmute() {
  const { t } = useTranslation('moderation');
  return useAction(async ({ id, displayName: name }) => {
    await unmuteMember(id);
    showToast(t('mute.undone', { name }));
  });
}
