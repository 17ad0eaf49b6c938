import { useTranslation } from 'react-i18next';

import { ChannelIcon, MeterRow } from '../../../components';
import { formatShare } from '../figures';
import { ReportCard } from './ReportCard';

export function ChannelSplit({ channels, totalCount }) {
  const { t } = useTranslation('report');

  return (
    <ReportCard title={t('channels.title')}>
      {channels.map(({ provider, kind, chatCount }) => (
        <MeterRow
          key={provider}
          leading={<ChannelIcon kind={kind} size={30} />}
          title={t(`channels:providers.${provider}.name`)}
          value={t('channels.value', { chatCount, share: formatShare(chatCount / totalCount) })}
          share={chatCount / totalCount}
        />
      ))}
    </ReportCard>
  );
}
