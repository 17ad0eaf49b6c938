import { useTranslation } from 'react-i18next';

import { RowGroup, Section, SkeletonRows } from '../../../components';
import { GoogleFeatureRow } from './GoogleFeatureRow';

const FEATURES = ['spreadsheet', 'calendar'];

/** `status` is undefined while it loads. */
export function GoogleSection({ status }) {
  const { t } = useTranslation('account');
  const noteKey = status?.isConfigured === false ? 'google.notConfigured' : 'google.note';

  return (
    <Section title={t('google.title')} note={t(noteKey)}>
      {status ? (
        <RowGroup>
          {FEATURES.map((feature) => (
            <GoogleFeatureRow
              key={feature}
              feature={feature}
              connection={status[feature]}
              isConfigured={status.isConfigured}
            />
          ))}
        </RowGroup>
      ) : (
        <SkeletonRows rowCount={FEATURES.length} />
      )}
    </Section>
  );
}
