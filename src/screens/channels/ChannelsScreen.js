import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components';

export function ChannelsScreen() {
  const { t } = useTranslation('channels');

  return <Screen header={<ScreenHeader title={t('title')} />} />;
}
