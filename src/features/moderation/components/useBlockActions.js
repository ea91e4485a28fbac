import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../../ui/overlays/Dialog';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { setMemberBlocked } from '../api';

/** Each action takes `{id, displayName}` and reports its own outcome. Blocking asks first. */
export function useBlockActions() {
  const { t } = useTranslation('moderation');

  async function blockMember({ id, displayName: name }) {
    const isConfirmed = await confirmAction({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      setMemberBlocked(id, true).then(() => showToast(t('block.done', { name })), showErrorToast);
  }

  function unblockMember({ id, displayName: name }) {
    setMemberBlocked(id, false).then(() => showToast(t('block.undone', { name })), showErrorToast);
  }

  return { blockMember, unblockMember };
}
