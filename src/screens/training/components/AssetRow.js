import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { formatFileSize } from '../../../utils/numbers';
import { AssetIcon } from './AssetIcon';
import { ListRow } from './ListRow';

const COLORS_BY_STATUS_KEY = { pending: 'accent', ready: 'success', unread: 'warning' };

export function AssetRow({ asset }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const statusKey = asset.readStatus in COLORS_BY_STATUS_KEY ? asset.readStatus : 'unread';

  return (
    <ListRow
      leading={<AssetIcon asset={asset} />}
      title={asset.name}
      preview={
        <>
          <Text variant="secondaryStrong" color={COLORS_BY_STATUS_KEY[statusKey]}>
            {t(`files.readStatuses.${statusKey}`)}
          </Text>
          {` · ${asset.tags.join(', ') || formatFileSize(asset.sizeBytes)}`}
        </>
      }
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    />
  );
}
