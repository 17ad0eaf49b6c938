import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { BellIcon } from '../../../components/icons';
import { useUnseenAlertCount } from '../hooks/useUnseenAlertCount';

export function AlertsButton() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useUnseenAlertCount();

  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? t('titleWithUnseen', { count }) : t('title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
