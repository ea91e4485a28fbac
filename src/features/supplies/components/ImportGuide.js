import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareSpreadsheet } from '../../../api/useShareSpreadsheet';
import { Button } from '../../../ui/Button';
import { Card, RowGroup } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/Toast';

const COLUMNS = ['name', 'unit', 'quantity', 'price', 'category'];

export function ImportGuide() {
  const { t } = useTranslation('supplies');
  const shareTemplate = useShareSpreadsheet({
    path: '/supplies/import-template',
    title: t('import.templateName'),
    onError: showErrorToast,
  });
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card className={isLargeText ? 'gap-3.5' : 'flex-row items-center gap-3.5'}>
        <IconCircle icon={FileSpreadsheet} tone="accent" size={56} />
        <View className="shrink gap-0.5">
          <Text variant="strong">{t('import.introTitle')}</Text>
          <Text variant="small">{t('import.introMessage')}</Text>
        </View>
      </Card>
      <Section title={t('import.columnsTitle')}>
        <RowGroup>
          {COLUMNS.map((column) => (
            <Row
              key={column}
              title={t(`import.columns.${column}.title`)}
              subtitle={t(`import.columns.${column}.hint`)}
              subtitleLines={3}
            />
          ))}
        </RowGroup>
      </Section>
      <Button
        title={t('import.template')}
        variant="secondary"
        isWrite
        isLoading={shareTemplate.isPending}
        onPress={() => shareTemplate.mutate()}
      />
    </>
  );
}
