import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints } from '../../../api/fieldRules';
import { Button, EmptyState, FormField, Row, RowGroup, SearchSheet } from '../../../components';
import { PackageIcon, PlusIcon } from '../../../components/icons';
import { formatMoney } from '../../../utils/money';
import { ProductThumbnail } from '../../products/components/ProductThumbnail';
import { Stepper } from '../../products/components/Stepper';
import { productPages } from '../../products/productCache';
import { addProduct, getMaxQuantity, setLineQuantity, validateLines } from '../orderLines';

const MAX_LINE_COUNT = getFieldConstraints('createOrder', 'items').maxItems;

export function OrderLinesField({ control }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value: lines, onChange },
    fieldState: { error },
  } = useController({ control, name: 'lines', rules: { validate: validateLines } });

  function describeProduct({ name, price, currency, availableQuantity: count }) {
    const details = [
      formatMoney(price, currency),
      count !== null && t('form.available', { count }),
    ];
    return { title: name, subtitle: details.filter(Boolean).join(' · ') };
  }

  function openProductForm() {
    setIsSheetOpen(false);
    navigation.navigate('NewProduct');
  }

  return (
    <FormField label={t('items')} errorMessage={error?.message}>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map(({ product, qty }) => (
            <Row
              key={product.id}
              {...describeProduct(product)}
              trailing={
                <Stepper
                  name={product.name}
                  value={qty}
                  maximum={getMaxQuantity(product)}
                  onStep={(delta) => onChange(setLineQuantity(lines, product, qty + delta))}
                  onType={(quantity) => onChange(setLineQuantity(lines, product, quantity))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        isCompact
        variant="secondary"
        icon={PlusIcon}
        label={t('form.addItem')}
        disabled={lines.length >= MAX_LINE_COUNT}
        onPress={() => setIsSheetOpen(true)}
      />
      <SearchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('form.addItem')}
        endpoint={productPages}
        queryArguments={{ orderable: true }}
        getRowProps={(product) => ({
          ...describeProduct(product),
          leading: <ProductThumbnail product={product} size={44} />,
        })}
        onSelect={(product) => onChange(addProduct(lines, product))}
        emptyState={
          <EmptyState
            icon={PackageIcon}
            title={t('form.noProductsTitle')}
            message={t('form.noProductsMessage')}
            action={{ label: t('products:empty.add'), onPress: openProductForm }}
          />
        }
      />
    </FormField>
  );
}
