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
import { useAction } from '../../../ui/controls/useAction';
import { Card, RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useContactActions } from '../../../contacts/useContactActions';
import { convertRequest, markRequestRead } from '../api';

function ConvertFooter({ request }) {
  const { t } = useTranslation('network');
  const hasQuotes = useHasModule('quotes');
  const conversion = useAction(
    async () => {
      const { quoteId } = request.quoteId ? request : await convertRequest(request.id);
      if (!request.quoteId) showToast(t('requests.converted'));
      router.push(`/quotes/${quoteId}`);
    },
    { onError: null },
  );

  return (
    <Footer error={conversion.error && getErrorMessage(conversion.error)}>
      <Button
        title={t(request.quoteId ? 'requests.openQuote' : 'requests.convert')}
        icon={hasQuotes ? FileText : Lock}
        variant={hasQuotes ? 'primary' : 'secondary'}
        isWrite={!request.quoteId}
        isLoading={conversion.isRunning}
        className="flex-1"
        onPress={() => (hasQuotes ? conversion.run() : openUpgradeNotice('quotes'))}
      />
    </Footer>
  );
}

export function RequestDetails({ request }) {
  const { t } = useTranslation('network');
  const contactActions = useContactActions(
    request.clientContact,
    t('requests.greeting', { name: request.clientName }),
  );

  useEffect(() => {
    // After a failure the request stays new, and is marked when it is next opened.
    if (request.isNew) markRequestRead(request.id).catch(() => null);
  }, [request.id, request.isNew]);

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
            <Text variant="small">{formatDate(request.createdAt, 'dateTime')}</Text>
          </View>
        </Card>
        {contactActions.length > 0 ? (
          <Section title={t('requests.answer')}>
            <RowGroup>
              {contactActions.map(({ kind, icon, ...action }) => (
                <Row
                  key={`${kind} ${action.subtitle}`}
                  leading={<RowIcon icon={icon} />}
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
