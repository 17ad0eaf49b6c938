import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChannelIcon, IconTile } from '../../../components';
import { formatAddress } from '../formatAddress';
import { KNOWLEDGE_SOURCES } from '../knowledgeSources';
import { ListRow } from './ListRow';

// Screen readers read a row's whole text, even the part that is not drawn.
const MAX_PREVIEW_LENGTH = 120;

export function KnowledgeItemRow({ item }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { channelKind } = item;
  const scope =
    channelKind && t('item.onlyChannel', { channel: t(`common:channelKinds.${channelKind}`) });
  const excerpt = item.url
    ? formatAddress(item.url)
    : item.body.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <ListRow
      leading={
        channelKind ? (
          <ChannelIcon kind={channelKind} size={40} />
        ) : (
          <IconTile icon={KNOWLEDGE_SOURCES[item.source].icon} tone="neutral" />
        )
      }
      title={item.title}
      preview={scope ? `${scope} · ${excerpt}` : excerpt}
      onPress={() => navigation.navigate('KnowledgeItem', { knowledgeItemId: item.id })}
    />
  );
}
