import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { injectPagedEndpoint } from '../../api/pagination';
import { PagedList, Pill, Row, RowGroup, SkeletonRows } from '../../components';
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
        subtitle={describeService(service)}
        trailing={service.prepaid ? <Pill label={t('services.prepaid')} /> : undefined}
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
      skeleton={<SkeletonRows rowCount={4} />}
      emptyState={<SetupPrompt step="services" />}
    />
  );
}
