import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/ApiError';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useCurrency } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Section } from '../../../ui/content/Section';
import { Button, IconButton, LinkButton } from '../../../ui/controls/Button';
import { SearchField } from '../../../ui/controls/SearchField';
import { QueryView } from '../../../ui/layout/QueryView';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useIsLargeText } from '../../../ui/theme';
import { DiscountField } from '../../sales/components/DiscountField';
import { PendingScreen } from '../../sales/components/PendingScreen';
import { useSaleDefaults } from '../../sales/useSaleDefaults';
import { useQuickSale } from '../api';
import { PaymentMethodField } from '../components/PaymentMethodField';
import { countItem } from '../quickSale/cart';
import { OtherItemSheet } from '../quickSale/OtherItemSheet';
import { ProductGrid } from '../quickSale/ProductGrid';
import { QuantityRow } from '../quickSale/QuantityRow';
import { useQuickSaleForm } from '../quickSale/useQuickSaleForm';

function buildItem({ id, name, sellingPrice }) {
  return { productId: id, description: name, unitPrice: sellingPrice };
}

function LastSaleNotice({ sale, undoing }) {
  const { t } = useTranslation('quickSale');
  const isLargeText = useIsLargeText();
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      message={t('sold', { amount: useCurrency(sale).format(sale.total) })}
      action={<LinkButton title={t('undo')} isWrite onPress={() => undoing.run()} />}
      className={isLargeText ? 'mx-4 mb-2.5 pb-0' : 'mx-4 mb-2.5 py-0'}
    />
  );
}

function QuickSaleForm({ defaults, query, search }) {
  const { t } = useTranslation('quickSale');
  const currency = useCurrency();
  const { form, lines, total, lastSale, selling, undoing, changeItem } = useQuickSaleForm(defaults);
  const [isOtherOpen, setIsOtherOpen] = useState(false);
  const { products, todayCount, todayTotal } = query.data ?? {};
  const isSearching = search.text !== null;

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={
          todayCount
            ? t('today', { count: todayCount, amount: currency.format(todayTotal) })
            : t('modules.orders')
        }
        title={t('title')}
      >
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'sales:closeSearch' : 'actions.search')}
          onPress={() => search.setText(isSearching ? null : '')}
        />
      </ScreenHeader>
      <ScreenScroll>
        {isSearching ? (
          <SearchField
            value={search.text}
            placeholder={t('search')}
            autoFocus
            onChangeText={search.setText}
          />
        ) : null}
        <QueryView query={query}>
          {() => (
            <ProductGrid
              products={products}
              currency={currency}
              getCount={(product) => countItem(lines, buildItem(product))}
              onAdd={(product) => changeItem(buildItem(product), 1)}
              onAddOther={() => setIsOtherOpen(true)}
            />
          )}
        </QueryView>
        {lines.length > 0 ? (
          <Section title={t('thisSale')}>
            <RowGroup>
              {lines.map((line) => (
                <QuantityRow
                  key={line.productId ?? `${line.description} ${line.unitPrice}`}
                  line={line}
                  onChange={(difference) => changeItem(line, difference)}
                />
              ))}
              <DiscountField control={form.control} currency={currency} />
            </RowGroup>
          </Section>
        ) : null}
      </ScreenScroll>
      {lines.length > 0 ? (
        <View className="px-4 py-2.5">
          <PaymentMethodField control={form.control} currency={currency} />
        </View>
      ) : null}
      {lastSale && lines.length === 0 ? <LastSaleNotice sale={lastSale} undoing={undoing} /> : null}
      <Footer error={lines.length > 0 && selling.error ? getErrorMessage(selling.error) : null}>
        <Button
          title={lines.length > 0 ? t('sell', { amount: currency.format(total) }) : t('prompt')}
          isWrite
          disabled={lines.length === 0}
          isLoading={selling.isRunning}
          onPress={() => selling.run()}
          className="flex-1"
        />
      </Footer>
      <OtherItemSheet
        visible={isOtherOpen}
        currency={currency}
        onAdd={(item) => changeItem(item, 1)}
        onClose={() => setIsOtherOpen(false)}
      />
    </Screen>
  );
}

export function QuickSaleScreen() {
  const { t } = useTranslation('quickSale');
  const { defaults, pendingQuery } = useSaleDefaults();
  // Null while the search field is closed.
  const [text, setText] = useState(null);
  const query = useQuickSale(useDebouncedValue(text?.trim() ?? ''));
  if (pendingQuery) return <PendingScreen title={t('title')} query={pendingQuery} />;
  return <QuickSaleForm defaults={defaults} query={query} search={{ text, setText }} />;
}
