import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/Button';
import { confirmAction } from '../../../ui/overlays/Dialog';
import { useAction } from '../../../ui/controls/useAction';
import { deleteSupply, listProductNames } from '../api';

export function DeleteSupplyButton({ supply, onDeleted }) {
  const { t } = useTranslation('supplies');

  async function explainUsage(names) {
    const otherCount = supply.productCount - names.length;
    const products = [
      ...names,
      ...(otherCount > 0 ? [t('delete.others', { count: otherCount })] : []),
    ];
    await confirmAction({
      title: t('delete.blockedTitle', { name: supply.name }),
      message: t('delete.blockedMessage', {
        count: products.length,
        products: products.join(', '),
      }),
      confirmLabel: t('delete.understood'),
      cancelLabel: null,
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('delete.title', { name: supply.name }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSupply(supply.id);
    onDeleted();
  }

  const deletion = useAction(async () => {
    const names = await listProductNames(supply.id);
    await (names.length > 0 ? explainUsage(names) : confirmDeletion());
  });

  return (
    <IconButton
      icon={Trash2}
      label={t('delete.label')}
      isWrite
      isLoading={deletion.isRunning}
      onPress={deletion.run}
    />
  );
}
