import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { Row, RowIcon } from '../../../ui/content/Row';
import { useAction } from '../../../ui/controls/useAction';
import { useColors } from '../../../ui/theme';
import { fetchQrCard } from '../api';

/** Opens the share sheet, which can print, on a PDF with the showcase's QR code. */
export function QrCardRow() {
  const { t } = useTranslation('network');
  const { sharing } = useAdapters();
  const colors = useColors();
  const printing = useAction(async () =>
    sharing.sharePdf({ html: await fetchQrCard(), name: t('qrCard.fileName') }),
  );
  return (
    <Row
      isWrite
      leading={<RowIcon icon={QrCode} size={44} iconSize={20} />}
      title={t('qrCard.title')}
      subtitle={t('qrCard.hint')}
      trailing={
        printing.isRunning && <ActivityIndicator aria-hidden color={colors['accent-text']} />
      }
      hasChevron={!printing.isRunning}
      onPress={() => printing.run()}
    />
  );
}
