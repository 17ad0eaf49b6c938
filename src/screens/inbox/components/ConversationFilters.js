import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconTile, listChannelKindOptions, SelectSheet } from '../../../components';
import { ChevronDownIcon, MessagesSquareIcon } from '../../../components/icons';
import { appendCount } from '../../../utils/labels';

export const DEFAULT_FILTER = { status: 'all', channelKind: undefined };

export function ConversationFilters({ filter, onChange, summary }) {
  const { t } = useTranslation('inbox');
  const [isChannelSheetOpen, setIsChannelSheetOpen] = useState(false);
  const { channelKind } = filter;
  const countsByStatus = {
    all: undefined,
    unread: summary?.unreadCount,
    needsAttention: summary?.needsAttentionCount,
  };
  const channelOptions = [
    {
      value: undefined,
      label: t('filters.allChannels'),
      leading: <IconTile icon={MessagesSquareIcon} size={32} />,
    },
    ...listChannelKindOptions(t),
  ];

  return (
    <>
      <ChipRow>
        {Object.entries(countsByStatus).map(([status, count]) => (
          <Chip
            key={status}
            label={appendCount(t(`filters.${status}`), count)}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        <Chip
          label={channelKind ? t(`common:channelKinds.${channelKind}`) : t('filters.channel')}
          trailingIcon={ChevronDownIcon}
          isSelected={Boolean(channelKind)}
          onPress={() => setIsChannelSheetOpen(true)}
        />
      </ChipRow>
      <SelectSheet
        isOpen={isChannelSheetOpen}
        onClose={() => setIsChannelSheetOpen(false)}
        title={t('filters.channelTitle')}
        options={channelOptions}
        value={channelKind}
        onChange={(kind) => onChange({ ...filter, channelKind: kind })}
      />
    </>
  );
}
