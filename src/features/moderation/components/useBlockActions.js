import { useTranslation } from 'react-i18next';

import { useAction } from '../../../ui/controls/useAction';
import { showToast } from '../../../ui/overlays/Toast';
import { setMemberBlocked } from '../api';

/** Each function takes `{id, displayName}` and reports its outcome. Blocking needs confirmation. */
export function useBlockActions() {
  const { t } = useTranslation('moderation');

  async function submitBlock({ id, displayName: name }, isBlocked) {
    await setMemberBlocked(id, isBlocked);
    showToast(t(isBlocked ? 'block.done' : 'block.undone', { name }));
  }

  const getConfirmation = ({ displayName: name }) => ({
    title: t('block.title', { name }),
    message: t('block.message'),
    confirmLabel: t('block.confirm'),
    isDestructive: true,
  });
  const blocking = useAction((member) => submitBlock(member, true), { getConfirmation });
  const unblocking = useAction((member) => submitBlock(member, false));
  return { blockMember: blocking.run, unblockMember: unblocking.run };
}
