import { useTranslation } from 'react-i18next';

import { useGetBotStatusQuery } from '../../../api/generated/endpoints';
import { Banner } from '../../../components';

const MAX_KNOWLEDGE_ITEMS = 1000;
const NOTICE_THRESHOLD = 900;

/** Appears when the entries and pages together approach the server's limit. */
export function CapacityNotice() {
  const { t } = useTranslation('training');
  const { entryCount = 0, pageCount = 0 } = useGetBotStatusQuery().data ?? {};
  const itemCount = entryCount + pageCount;
  const values = { count: itemCount, limit: MAX_KNOWLEDGE_ITEMS };

  if (itemCount < NOTICE_THRESHOLD) {
    return null;
  }
  if (itemCount < MAX_KNOWLEDGE_ITEMS) {
    return <Banner tone="neutral" message={t('capacity.used', values)} />;
  }
  return (
    <Banner
      tone="warning"
      message={t(pageCount > 0 ? 'capacity.replacesPages' : 'capacity.full', values)}
    />
  );
}
