import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/Button';
import { confirmAction } from '../../../ui/overlays/Dialog';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { deleteSupply, listProductNames } from '../api';

export function DeleteSupplyButton({ supply, onDeleted }) {
  const { t } = useTranslation('supplies');
  const [isLoading, setIsLoading] = useState(false);

  function showProgress(request) {
    setIsLoading(true);
    return request.finally(() => setIsLoading(false));
  }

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
    await showProgress(deleteSupply(supply.id));
    onDeleted();
  }

  async function requestDeletion() {
    try {
      const names = await showProgress(listProductNames(supply.id));
      await (names.length > 0 ? explainUsage(names) : confirmDeletion());
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <IconButton
      icon={Trash2}
      label={t('delete.label')}
      isWrite
      isLoading={isLoading}
      onPress={requestDeletion}
    />
  );
}
