import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function BotScreen() {
  const { t } = useTranslation('bot');

  return <Screen header={<TabHeader title={t('title')} />} />;
}
