import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/ApiError';
import { formatDate } from '../../../lib/dates';
import { openUpgradeNotice } from '../../../session/modules';
import { useHasModule } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Button } from '../../../ui/controls/Button';
import { Card, RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useContactActions } from '../../../ui/overlays/useContactActions';
import { useConvertRequest, useMarkRequestRead } from '../api';

function ConvertFooter({ request }) {
  const { t } = useTranslation('network');
  const hasQuotes = useHasModule('quotes');
  const convertRequest = useConvertRequest(request.id);

  function openQuote({ quoteId }) {
    if (quoteId !== request.quoteId) showToast(t('requests.converted'));
    router.push(`/quotes/${quoteId}`);
  }

  function handlePress() {
    if (!hasQuotes) openUpgradeNotice('quotes');
    else if (request.quoteId) openQuote(request);
    else convertRequest.mutate(undefined, { onSuccess: openQuote });
  }

  return (
    <Footer error={convertRequest.error && getErrorMessage(convertRequest.error)}>
      <Button
        title={t(request.quoteId ? 'requests.openQuote' : 'requests.convert')}
        icon={hasQuotes ? FileText : Lock}
        variant={hasQuotes ? 'primary' : 'secondary'}
        isWrite={!request.quoteId}
        isLoading={convertRequest.isPending}
        className="flex-1"
        onPress={handlePress}
      />
    </Footer>
  );
}

export function RequestDetails({ request }) {
  const { t } = useTranslation('network');
  const contactActions = useContactActions(request.clientContact);
  const { mutate: markRead } = useMarkRequestRead(request.id);

  useEffect(() => {
    if (request.isNew) markRead();
  }, [request.isNew, markRead]);

  return (
    <>
      <ScreenScroll>
        <Card className="gap-2.5">
          {request.productName ? (
            <Badge tone="accent" label={request.productName} className="max-w-full self-start" />
          ) : null}
          <Text variant="strong" selectable className="font-normal">
            {request.message}
          </Text>
          <View className="gap-px">
            <Text variant="label">{request.clientName}</Text>
            <Text variant="small" selectable>
              {request.clientContact}
            </Text>
            <Text variant="small">{formatDate(request.createdAt, 'd MMM yyyy, H:mm')}</Text>
          </View>
        </Card>
        {contactActions.length > 0 ? (
          <Section title={t('requests.answer')}>
            <RowGroup>
              {contactActions.map(({ icon, ...action }) => (
                <Row
                  key={action.title}
                  leading={<IconCircle icon={icon} />}
                  hasChevron
                  {...action}
                />
              ))}
            </RowGroup>
          </Section>
        ) : null}
      </ScreenScroll>
      <ConvertFooter request={request} />
    </>
  );
}
