import Calculator from 'lucide-react-native/icons/calculator';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStableCallback } from '../../../lib/useStableCallback';
import { useCurrency, useHasModule } from '../../../session/store';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { Sheet } from '../../../ui/overlays/Sheet';
import { openProductEditor } from '../../products/api';
import { ProductPicker } from '../../products/components/ProductPicker';
import { buildBlankLine, buildProductLine } from '../saleForm';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

const MAX_LINE_COUNT = 200;

/** The section that edits `items`. It starts by asking for the price of `unpricedProduct`. */
export function LinesField({ control, rules, currency, canBeOptional, unpricedProduct }) {
  const { t } = useTranslation('sales');
  const hasPricing = useHasModule('pricing');
  const isOwnCurrency = currency === useCurrency();
  const isWholesale = useWatch({ control, name: 'isWholesale' });
  const { field, fieldState } = useController({
    control,
    name: 'items',
    rules: { ...rules, deps: ['discount'] },
  });
  const lines = field.value;
  const [isPicking, setIsPicking] = useState(false);
  const [editedLine, setEditedLine] = useState(
    () => unpricedProduct && buildProductLine(unpricedProduct, { isOwnCurrency: false }),
  );
  const isEditedLine = ({ id }) => id === editedLine?.id;
  const isListed = lines.some(isEditedLine);

  function openNewLine(line) {
    setIsPicking(false);
    setEditedLine(line);
  }

  const addCreatedProduct = useStableCallback((product) => {
    const line = buildProductLine(product, { isOwnCurrency, isWholesale });
    field.onChange([...lines, line]);
  });

  function openProductLine(product) {
    openNewLine(buildProductLine(product, { isOwnCurrency, isWholesale }));
  }

  async function createProductLine() {
    setIsPicking(false);
    await waitUntilModalsClosed();
    openProductEditor(addCreatedProduct);
  }

  function startAdding() {
    if (hasPricing) setIsPicking(true);
    else openNewLine(buildBlankLine());
  }

  function replaceEditedLine(...replacements) {
    setEditedLine(null);
    field.onChange(
      isListed
        ? lines.flatMap((line) => (isEditedLine(line) ? replacements : line))
        : [...lines, ...replacements],
    );
  }

  // A quote needs one required line, so its only line is not offered as an option.
  const hasOtherLine = !lines.every(isEditedLine);
  const canAddMore = lines.length > 0 && lines.length < MAX_LINE_COUNT;
  return (
    <Section
      title={t('lines.title')}
      action={canAddMore && <LinkButton title={t('lines.add')} onPress={startAdding} />}
    >
      <RowGroup>
        {lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            currency={currency}
            onPress={() => setEditedLine(line)}
          />
        ))}
        {lines.length === 0 && (
          <Row
            leading={
              <RowIcon icon={Plus} tone={fieldState.error ? 'danger' : 'accent'} size={44} />
            }
            title={t('lines.addFirst')}
            subtitle={t(hasPricing ? 'lines.addFirstHint' : 'lines.freeTextHint')}
            subtitleLines={2}
            hasChevron
            onPress={startAdding}
          />
        )}
      </RowGroup>
      <Sheet
        visible={isPicking}
        title={t('lines.pickTitle')}
        hasList
        onClose={() => setIsPicking(false)}
      >
        <RowGroup className="mx-5 mb-3">
          <Row
            leading={<RowIcon icon={PenLine} tone="accent" />}
            title={t('lines.freeText')}
            subtitle={t('lines.freeTextHint')}
            subtitleLines={2}
            hasChevron
            onPress={() => openNewLine(buildBlankLine())}
          />
          {isOwnCurrency ? (
            <Row
              leading={<RowIcon icon={Calculator} tone="accent" />}
              title={t('lines.newProduct')}
              subtitle={t('lines.newProductHint')}
              subtitleLines={2}
              hasChevron
              isWrite
              onPress={createProductLine}
            />
          ) : null}
        </RowGroup>
        <ProductPicker onSelect={openProductLine} />
      </Sheet>
      <LineSheet
        line={editedLine}
        currency={currency}
        canBeOptional={canBeOptional && (hasOtherLine || editedLine?.isOptional)}
        onSave={replaceEditedLine}
        onRemove={isListed ? () => replaceEditedLine() : undefined}
        onClose={() => setEditedLine(null)}
      />
    </Section>
  );
}
