import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components';

export function InboxScreen() {
  const { t } = useTranslation('inbox');

  return <Screen header={<TabHeader title={t('title')} />} />;
}
