import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/generated/endpoints';
import {
  Button,
  ErrorBanner,
  GoogleIcon,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SkeletonRows,
  useConfirm,
} from '../../components';
import { ConciergeBellIcon, LogOutIcon, MailIcon } from '../../components/icons';
import { useSignOut } from '../../hooks';

function SignedInAccount() {
  const { t } = useTranslation('more');
  const { data: account, error, refetch } = useGetAccountQuery();

  if (!account) {
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonRows rowCount={1} />;
  }
  return (
    <RowGroup>
      <Row
        icon={account.hasPassword ? MailIcon : GoogleIcon}
        subtitle={account.email}
        title={t(account.hasPassword ? 'account.signsInWithPassword' : 'account.signsInWithGoogle')}
      />
    </RowGroup>
  );
}

export function AccountScreen() {
  const { t } = useTranslation('more');
  const confirm = useConfirm();
  const { signOut, isSigningOut } = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      <Section title={t('account.signedInAs')}>
        <SignedInAccount />
      </Section>
      <Section title={t('account.about')} note={t('account.independence')}>
        <RowGroup>
          <Row
            icon={ConciergeBellIcon}
            title={t('account.version')}
            value={Constants.expoConfig.version}
          />
        </RowGroup>
      </Section>
      <Button
        variant="danger"
        icon={LogOutIcon}
        label={t('account.signOut')}
        isLoading={isSigningOut}
        onPress={confirmSignOut}
      />
    </ScrollScreen>
  );
}
