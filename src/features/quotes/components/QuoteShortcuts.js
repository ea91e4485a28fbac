import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/Touchable';
import { useAction } from '../../../ui/controls/useAction';
import { useCopyQuote } from '../useCopyQuote';
import { useSharePdf } from '../useSharePdf';
import { ClientLinkSheet } from './ClientLinkSheet';
import { ExtendSheet } from './ExtendSheet';

function Shortcut({ icon, label, isLoading, onPress }) {
  const { foreground } = useColors();
  return (
    <Touchable
      isWrite
      className="flex-1 items-center gap-1.5 rounded-card bg-surface px-1 py-3.5"
      onPress={isLoading ? undefined : onPress}
    >
      <View className="h-6 justify-center">
        {isLoading ? (
          <ActivityIndicator color={foreground} aria-hidden />
        ) : (
          <Icon icon={icon} size={22} />
        )}
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function QuoteShortcuts({ quote }) {
  const { t } = useTranslation('quotes');
  const [openSheet, setOpenSheet] = useState(null);
  const sharing = useAction(useSharePdf());
  const copying = useCopyQuote(quote);
  const isSent = quote.status === 'sent';
  const closeSheet = () => setOpenSheet(null);
  return (
    <View className="flex-row gap-2.5">
      <Shortcut
        icon={FileDown}
        label={t('sharePdf')}
        isLoading={sharing.isRunning}
        onPress={() => sharing.run(quote)}
      />
      {isSent || quote.clientUrl ? (
        <Shortcut icon={Link} label={t('link.title')} onPress={() => setOpenSheet('link')} />
      ) : null}
      {isSent ? (
        <Shortcut
          icon={CalendarPlus}
          label={t('extend.action')}
          onPress={() => setOpenSheet('extend')}
        />
      ) : (
        <Shortcut
          icon={Copy}
          label={t('duplicate')}
          isLoading={copying.isRunning}
          onPress={() => copying.run('duplicate')}
        />
      )}
      <ClientLinkSheet quote={quote} visible={openSheet === 'link'} onClose={closeSheet} />
      <ExtendSheet quote={quote} visible={openSheet === 'extend'} onClose={closeSheet} />
    </View>
  );
}
