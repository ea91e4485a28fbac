import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePen from 'lucide-react-native/icons/file-pen';
import Store from 'lucide-react-native/icons/store';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../ui/controls/Button';
import { showToast } from '../../../ui/overlays/Toast';
import { formatSaleNumber } from '../../sales/labels';
import { useAction } from '../../../ui/controls/useAction';
import { deleteQuote } from '../api';
import { useCopyQuote } from '../useCopyQuote';

export function QuoteMenu({ quote, isDirty = false, onDeleted }) {
  const { t } = useTranslation('quotes');
  const [isOpen, setIsOpen] = useState(false);
  const copying = useCopyQuote(quote);
  const number = formatSaleNumber(quote.number);

  const deletion = useAction(
    async () => {
      await deleteQuote(quote.id);
      showToast(t('delete.done'));
      onDeleted();
      goBack('/quotes');
    },
    {
      getConfirmation: () => ({
        title: t('delete.title', { number }),
        message: t('delete.message'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        isLoading={copying.isRunning || deletion.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('title', { number })}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: Copy,
            title: t('duplicate'),
            subtitle: t(isDirty ? 'menu.saveFirst' : 'menu.duplicateHint'),
            isWrite: true,
            disabled: isDirty,
            onPress: () => copying.run('duplicate'),
          },
          ['sent', 'expired'].includes(quote.status) &&
            !quote.replacedByNumber && {
              icon: FilePen,
              title: t('revise.action'),
              subtitle: t('menu.reviseHint'),
              isWrite: true,
              onPress: () => copying.run('revise'),
            },
          {
            icon: Store,
            title: t('menu.atelier'),
            subtitle: t('menu.atelierHint'),
            onPress: () => router.push('/settings/atelier'),
          },
          quote.status === 'draft' && {
            icon: Trash2,
            title: t('delete.action'),
            isDestructive: true,
            isWrite: true,
            onPress: deletion.run,
          },
        ]}
      />
    </>
  );
}
