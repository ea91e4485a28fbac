import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareSpreadsheet } from '../../../files/useShareSpreadsheet';
import { Button } from '../../../ui/controls/Button';
import { Card, RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { useIsLargeText } from '../../../ui/theme';

const COLUMNS = ['name', 'unit', 'quantity', 'price', 'category'];

export function ImportGuide() {
  const { t } = useTranslation('supplyImport');
  const shareTemplate = useShareSpreadsheet({
    path: '/supplies/import-template',
    title: t('templateName'),
  });
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card className={isLargeText ? 'gap-3.5' : 'flex-row items-center gap-3.5'}>
        <IconCircle icon={FileSpreadsheet} tone="accent" size={56} />
        <View className="shrink gap-0.5">
          <Text variant="strong">{t('introTitle')}</Text>
          <Text variant="small">{t('introMessage')}</Text>
        </View>
      </Card>
      <Section title={t('columnsTitle')}>
        <RowGroup>
          {COLUMNS.map((column) => (
            <Row
              key={column}
              title={t(`columns.${column}.title`)}
              subtitle={t(`columns.${column}.hint`)}
              subtitleLines={3}
            />
          ))}
        </RowGroup>
      </Section>
      <Button
        title={t('template')}
        variant="secondary"
        isWrite
        isLoading={shareTemplate.isRunning}
        onPress={() => shareTemplate.run()}
      />
    </>
  );
}
