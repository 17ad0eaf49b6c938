import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import {
  useDeleteProductMutation,
  useGetBusinessQuery,
  useGetProductQuery,
} from '../../api/generated/endpoints';
import {
  DeleteButton,
  EditorScreen,
  RecordLoader,
  RowGroup,
  SwitchRow,
  TextField,
} from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { formatDecimal } from '../../utils/numbers';
import { getCountRules } from '../payments/amounts';
import { PriceFields } from '../payments/components/AmountField';
import { NoteField } from '../payments/components/NoteField';
import { PhotoField } from './components/PhotoField';
import { getImageUri } from './components/ProductThumbnail';
import { useSaveProduct } from './hooks/useSaveProduct';

const FIELD_HEIGHTS = [76, 52, 52, 52, 92];
const BLANK_PRODUCT = {
  name: '',
  description: '',
  price: '',
  stock: '',
  unlimited: false,
  active: true,
};

function buildFormValues(product) {
  const { name, description, price, currency, stock, unlimited, active } = product;
  const imageUri = getImageUri(product);
  return {
    name,
    description,
    price: formatDecimal(price),
    currency,
    stock: String(stock),
    unlimited,
    active,
    imageUri,
  };
}

function ProductForm({ title, product }) {
  const { t } = useTranslation('products');
  const { id: productId, reserved } = product;
  const [deleteProduct] = useDeleteProductMutation();
  const { saveProduct, setPickedFile, uploadProgress } = useSaveProduct(productId);
  const form = useRecordForm(buildFormValues(product));
  const { control } = form;
  const { dirtyFields } = form.formState;
  const isUnlimited = useWatch({ control, name: 'unlimited' });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, (values) => ({
    unwrap: () => saveProduct(values, dirtyFields),
  }));
  const deleteButton = productId && (
    <DeleteButton
      keyPrefix="products:deletion"
      requestDeletion={() => deleteProduct({ productId })}
      onDeleted={goBackWithoutPrompt}
    />
  );

  return (
    <EditorScreen
      title={title}
      headerAction={deleteButton}
      form={form}
      requiresChanges={Boolean(productId)}
      onSubmit={submitForm}
    >
      <PhotoField control={control} uploadProgress={uploadProgress} onPick={setPickedFile} />
      <TextField
        control={control}
        name="name"
        rules={getFieldRules('createProduct', 'name', { required: t('form.nameRequired') })}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <PriceFields
        control={control}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(isUnlimited ? 'description' : 'stock')}
      />
      {!isUnlimited && (
        <TextField
          control={control}
          name="stock"
          rules={{ required: t('form.stockRequired'), ...getCountRules('createProduct', 'stock') }}
          label={t('form.stock')}
          placeholder={t('form.stockPlaceholder')}
          hint={reserved > 0 ? t('form.reservedHint', { count: reserved }) : undefined}
          inputMode="numeric"
          selectTextOnFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
      )}
      <RowGroup>
        <SwitchRow
          control={control}
          name="unlimited"
          title={t('form.unlimited')}
          subtitle={t('form.unlimitedHint')}
        />
        <SwitchRow
          control={control}
          name="active"
          title={t('form.active')}
          subtitle={t('form.activeHint')}
        />
      </RowGroup>
      <NoteField
        control={control}
        operationId="createProduct"
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
      />
    </EditorScreen>
  );
}

export function ProductScreen({ route }) {
  const { t } = useTranslation('products');
  const query = useGetProductQuery({ productId: route.params.productId });

  return (
    <RecordLoader title={t('form.title')} query={query} fieldHeights={FIELD_HEIGHTS}>
      {(product) => <ProductForm title={t('form.title')} product={product} />}
    </RecordLoader>
  );
}

export function NewProductScreen() {
  const { t } = useTranslation('products');
  const title = t('form.newTitle');

  return (
    <RecordLoader title={title} query={useGetBusinessQuery()} fieldHeights={FIELD_HEIGHTS}>
      {({ currency }) => <ProductForm title={title} product={{ ...BLANK_PRODUCT, currency }} />}
    </RecordLoader>
  );
}
