import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useProduct } from '../../products/api';
import { useQuotes } from '../api';
import { QuoteRow } from '../components/QuoteRow';

export function AddProductScreen() {
  const { t } = useTranslation('quotes');
  const { productId } = useLocalSearchParams();
  const { data: product } = useProduct(productId);
  const { list: drafts } = useQuotes({ status: 'draft' });

  function openEditor(id) {
    router.replace({ pathname: '/quotes/[id]', params: { id, productId } });
  }

  return (
    <Screen>
      <ScreenHeader overline={product?.name} title={t('addProduct.title')} hasBack />
      <PagedList
        query={drafts}
        renderItem={(quote) => <QuoteRow quote={quote} onPress={() => openEditor(quote.id)} />}
        getSection={() => ({ title: t('addProduct.drafts') })}
        header={
          <RowGroup>
            <Row
              leading={<IconCircle icon={Plus} tone="solid" size={44} />}
              title={t('new')}
              subtitle={t('addProduct.newHint')}
              hasChevron
              isWrite
              onPress={() => openEditor('new')}
            />
          </RowGroup>
        }
      />
    </Screen>
  );
}
