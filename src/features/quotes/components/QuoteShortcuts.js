import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../../ui/controls/useAction';
import { ShortcutTile } from '../../../ui/controls/ShortcutTile';
import { useCopyQuote } from '../useCopyQuote';
import { useSharePdf } from '../useSharePdf';
import { ExtendSheet } from './ExtendSheet';

export function QuoteShortcuts({ quote, onOpenLink }) {
  const { t } = useTranslation('quotes');
  const [isExtending, setIsExtending] = useState(false);
  const sharing = useAction(useSharePdf());
  const copying = useCopyQuote(quote);
  const isSent = quote.status === 'sent';
  return (
    <View className="flex-row gap-2.5">
      <ShortcutTile
        isWrite
        icon={FileDown}
        label={t('sharePdf')}
        isLoading={sharing.isRunning}
        onPress={() => sharing.run(quote)}
      />
      {isSent || quote.clientUrl ? (
        <ShortcutTile isWrite icon={Link} label={t('link.title')} onPress={onOpenLink} />
      ) : null}
      {isSent ? (
        <ShortcutTile
          isWrite
          icon={CalendarPlus}
          label={t('extend.action')}
          onPress={() => setIsExtending(true)}
        />
      ) : (
        <ShortcutTile
          isWrite
          icon={Copy}
          label={t('duplicate')}
          isLoading={copying.isRunning}
          onPress={() => copying.run('duplicate')}
        />
      )}
      <ExtendSheet quote={quote} visible={isExtending} onClose={() => setIsExtending(false)} />
    </View>
  );
}
