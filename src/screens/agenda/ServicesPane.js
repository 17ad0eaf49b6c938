import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { injectPagedEndpoint } from '../../api/pagination';
import { PagedList, Row, RowGroup, SkeletonCards } from '../../components';
import { BriefcaseIcon } from '../../components/icons';
import { usePagedList } from '../../hooks';
import { SetupPrompt } from './components/SetupPrompt';
import { describeService } from './labels';

const servicePages = injectPagedEndpoint('listServices');

function ServiceCard({ service }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <Row
        icon={BriefcaseIcon}
        title={service.name}
        subtitle={[describeService(service), service.prepaid && t('services.prepaid')]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('Service', { serviceId: service.id })}
      />
    </RowGroup>
  );
}

export function ServicesPane() {
  return (
    <PagedList
      list={usePagedList(servicePages)}
      renderItem={({ item }) => <ServiceCard service={item} />}
      skeleton={<SkeletonCards />}
      emptyState={<SetupPrompt step="services" />}
    />
  );
}
