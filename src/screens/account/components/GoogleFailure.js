import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { UnplugIcon } from '../../../components/icons';
import { useConnectGoogle } from '../hooks/useConnectGoogle';

export function GoogleFailure({ feature, message }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { connectGoogle, isConnecting } = useConnectGoogle(feature);

  return (
    <EmptyState
      icon={UnplugIcon}
      tone="warning"
      title={t('google.failureTitle')}
      message={message}
      action={{
        label: t('channels:result.tryAgain'),
        isLoading: isConnecting,
        onPress: connectGoogle,
      }}
      secondaryAction={{
        label: t('google.backToAccount'),
        onPress: () => navigation.popTo('Account'),
      }}
    />
  );
}
