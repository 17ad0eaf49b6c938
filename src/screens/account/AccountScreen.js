import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import { useGetAccountQuery, useGetGoogleStatusQuery } from '../../api/generated/endpoints';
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
} from '../../components';
import {
  ConciergeBellIcon,
  KeyRoundIcon,
  MailIcon,
  StoreIcon,
  TrashIcon,
} from '../../components/icons';
import { GoogleSection } from './components/GoogleSection';
import { LimitsCard } from './components/LimitsCard';
import { PlanCard, PlanCardSkeleton } from './components/PlanCard';
import { SignOutButton } from './components/SignOutButton';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const accountQuery = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: true });
  const googleQuery = useGetGoogleStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const { error, refetch } = combineQueries([accountQuery, googleQuery]);
  const account = accountQuery.data;
  const isAccountLoading = !account && !accountQuery.error;

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />} onRefresh={refetch}>
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      {account && <PlanCard plan={account.plan} usage={account.usage} />}
      {account && <LimitsCard usage={account.usage} />}
      {isAccountLoading && <PlanCardSkeleton />}
      {isAccountLoading && <SkeletonRows />}
      {(googleQuery.data || !googleQuery.error) && <GoogleSection status={googleQuery.data} />}
      <Section title={t('details')}>
        <RowGroup>
          {account && (
            <Row
              icon={account.hasPassword ? MailIcon : GoogleIcon}
              title={t(account.hasPassword ? 'email' : 'googleAccount')}
              subtitle={account.email}
            />
          )}
          {account?.hasPassword && (
            <Row
              icon={KeyRoundIcon}
              title={t('password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <Row
            icon={StoreIcon}
            title={t('business:details.title')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        </RowGroup>
      </Section>
      <Section title={t('about')} note={t('independence')}>
        <RowGroup>
          <Row icon={ConciergeBellIcon} title={t('version')} value={Constants.expoConfig.version} />
        </RowGroup>
      </Section>
      <SignOutButton />
      <Button
        variant="danger"
        icon={TrashIcon}
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScrollScreen>
  );
}
