import { useTranslation } from 'react-i18next';

import { api, useGetDeviceQuery } from '../../api/generated/endpoints';
import {
  ErrorState,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SkeletonRows,
  Switch,
} from '../../components';
import { useOptimisticMutation } from '../../hooks';
import { CATEGORY_TILES, listCategories } from './categories';
import { PermissionBanner } from './components/PermissionBanner';

function CategorySwitches({ mutedCategories }) {
  const { t } = useTranslation('alerts');
  const updateDevice = useOptimisticMutation(api.endpoints.updateDevice);

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    const body = { mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] };
    const cacheUpdate = api.util.updateQueryData('getDevice', undefined, (device) => {
      Object.assign(device, body);
    });
    updateDevice({ body }, { cacheUpdate });
  }

  return (
    <Section title={t('settings.sectionTitle')} note={t('settings.note')}>
      <RowGroup>
        {listCategories().map(({ id, name, description }) => (
          <Row
            key={id}
            icon={CATEGORY_TILES[id].icon}
            title={name}
            subtitle={description}
            trailing={
              <Switch
                label={name}
                value={!mutedCategories.includes(id)}
                onValueChange={(isEnabled) => setCategoryEnabled(id, isEnabled)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('alerts');
  const { data: device, error, refetch } = useGetDeviceQuery();

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />} onRefresh={refetch}>
      <PermissionBanner />
      {device && <CategorySwitches mutedCategories={device.mutedCategories} />}
      {!device && error && <ErrorState error={error} onRetry={refetch} />}
      {!device && !error && <SkeletonRows rowCount={8} />}
    </ScrollScreen>
  );
}
