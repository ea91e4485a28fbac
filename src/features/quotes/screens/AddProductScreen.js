import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row, RowIcon } from '../../../ui/content/Row';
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

  const buildHref = (id) => ({ pathname: '/quotes/[id]', params: { id, productId } });
  const openEditor = (id) => router.replace(buildHref(id));

  // Without a draft there is nothing to choose. A stale list may lack one.
  if (drafts.data?.items.length === 0 && !drafts.isStale)
    return <Redirect href={buildHref('new')} />;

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
              leading={<RowIcon icon={Plus} tone="solid" size={44} />}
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
