import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Section } from '../../../components';
import { BanIcon, BellIcon, UsersIcon } from '../../../components/icons';
import { useUnseenAlertCount } from '../../alerts/hooks/useUnseenAlertCount';

export function CustomerRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnseenAlertCount();

  return (
    <Section title={t('contacts:moreSection')}>
      <RowGroup>
        <Row
          icon={UsersIcon}
          title={t('contacts:title')}
          subtitle={t('contacts:moreHint')}
          onPress={() => navigation.navigate('Contacts')}
        />
        <Row
          icon={BellIcon}
          title={t('alerts:title')}
          subtitle={count > 0 ? t('alerts:feed.unseenCount', { count }) : t('alerts:moreHint')}
          subtitleTone={count > 0 ? 'warning' : undefined}
          onPress={() => navigation.navigate('Alerts')}
        />
        <Row
          icon={BanIcon}
          title={t('blacklist:title')}
          subtitle={t('blacklist:moreHint')}
          onPress={() => navigation.navigate('Blacklist')}
        />
      </RowGroup>
    </Section>
  );
}
