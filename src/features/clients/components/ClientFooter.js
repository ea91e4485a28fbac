import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHasModule } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { Footer } from '../../../ui/layout/Screen';

export function ClientFooter({ client }) {
  const { t } = useTranslation();
  const resources = [useHasModule('orders') && 'orders', useHasModule('quotes') && 'quotes'].filter(
    Boolean,
  );
  return (
    <Footer>
      {resources.map((resource, index) => (
        <Button
          key={resource}
          title={t(`${resource}:new`)}
          variant={index === resources.length - 1 ? 'primary' : 'secondary'}
          isWrite
          className="flex-1"
          onPress={() => router.push(`/${resource}/new?clientId=${client.id}`)}
        />
      ))}
    </Footer>
  );
}
