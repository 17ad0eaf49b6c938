import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/generated/endpoints';
import {
  Banner,
  EditorScreen,
  GoogleIcon,
  RecordLoader,
  Row,
  RowGroup,
  SkeletonRows,
} from '../../components';
import { BotOffIcon, ShareIcon, SheetIcon, TrashIcon } from '../../components/icons';
import { useFormSubmit } from '../../hooks';
import { CurrentPasswordField } from './components/CurrentPasswordField';
import { useDeleteAccount } from './hooks/useDeleteAccount';

const ICONS_BY_CONSEQUENCE = { bot: BotOffIcon, data: TrashIcon, google: SheetIcon };

function DeleteAccountForm({ account }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const form = useForm({ defaultValues: account.hasPassword ? { password: '' } : {} });
  const { deleteAccount, isDeleting } = useDeleteAccount(account);
  const submitForm = useFormSubmit(form, deleteAccount);

  return (
    <EditorScreen
      title={t('deletion.title')}
      form={form}
      variant="dangerFilled"
      label={t(isDeleting ? 'deletion.deleting' : 'deletion.submit')}
      isLoading={isDeleting}
      onSubmit={submitForm}
    >
      <Banner tone="danger" message={t('deletion.warning')} />
      <RowGroup>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.consequences.${name}.title`)}
            subtitle={t(`deletion.consequences.${name}.message`)}
          />
        ))}
        <Row
          icon={ShareIcon}
          title={t('deletion.exportFirst')}
          onPress={() => navigation.navigate('Report')}
        />
      </RowGroup>
      {account.hasPassword ? (
        <CurrentPasswordField
          control={form.control}
          operationId="deleteAccount"
          name="password"
          returnKeyType="done"
        />
      ) : (
        <Banner
          tone="neutral"
          icon={GoogleIcon}
          message={t('deletion.googleHint', { email: account.email })}
        />
      )}
    </EditorScreen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const query = useGetAccountQuery();

  return (
    <RecordLoader
      title={t('deletion.title')}
      query={query}
      skeleton={<SkeletonRows rowCount={4} />}
    >
      {(account) => <DeleteAccountForm account={account} />}
    </RecordLoader>
  );
}
