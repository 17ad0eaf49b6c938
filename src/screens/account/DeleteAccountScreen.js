import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/generated/endpoints';
import {
  Banner,
  ErrorState,
  FormFooter,
  GoogleIcon,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
} from '../../components';
import { BotOffIcon, ShareIcon, SheetIcon, TrashIcon } from '../../components/icons';
import { useFormSubmit } from '../../hooks';
import { CurrentPasswordField } from './components/CurrentPasswordField';
import { useDeleteAccount } from './hooks/useDeleteAccount';

const ICONS_BY_CONSEQUENCE = { bot: BotOffIcon, data: TrashIcon, google: SheetIcon };

function DeleteAccountForm({ header, account }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const form = useForm({ defaultValues: account.hasPassword ? { password: '' } : {} });
  const { deleteAccount, isDeleting } = useDeleteAccount(account);
  const submitForm = useFormSubmit(form, deleteAccount);

  return (
    <ScrollScreen
      header={header}
      footer={
        <FormFooter
          control={form.control}
          variant="dangerFilled"
          label={t(isDeleting ? 'deletion.deleting' : 'deletion.submit')}
          isLoading={isDeleting}
          onSubmit={submitForm}
        />
      }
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
    </ScrollScreen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { data: account, error, refetch } = useGetAccountQuery();
  const header = <ScreenHeader title={t('deletion.title')} />;

  if (account) {
    return <DeleteAccountForm header={header} account={account} />;
  }
  return (
    <ScrollScreen header={header}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows rowCount={4} />}
    </ScrollScreen>
  );
}
