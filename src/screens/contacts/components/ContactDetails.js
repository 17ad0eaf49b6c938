import { useTranslation } from 'react-i18next';

import { useGetLocaleOptionsQuery } from '../../../api/generated/endpoints';
import { Row, RowGroup, Section } from '../../../components';
import {
  AtSignIcon,
  BellOffIcon,
  CopyIcon,
  HistoryIcon,
  LanguagesIcon,
  PhoneIcon,
} from '../../../components/icons';
import { useCopyText, useDateFormatter } from '../../../hooks';
import { colors } from '../../../theme';

function CopyableRow({ title, ...rowProps }) {
  const { t } = useTranslation('contacts');
  const copyText = useCopyText();

  return (
    <Row
      title={title}
      aria-label={t('page.copy', { value: title })}
      trailing={<CopyIcon size={18} color={colors.textSecondary} />}
      onPress={() => copyText(title)}
      {...rowProps}
    />
  );
}

export function ContactDetails({ contact }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'page' });
  const { formatDayLabel } = useDateFormatter();
  const { data: localeOptions } = useGetLocaleOptionsQuery();
  const { phone, handle, language, firstSeen, followUpsStopped } = contact;
  const languageOption = localeOptions?.languages.find(({ value }) => value === language);

  return (
    <Section title={t('details')}>
      <RowGroup>
        {Boolean(phone) && <CopyableRow icon={PhoneIcon} title={phone} subtitle={t('phone')} />}
        {Boolean(handle) && (
          <CopyableRow icon={AtSignIcon} title={`@${handle}`} subtitle={t('handle')} />
        )}
        {languageOption && (
          <Row icon={LanguagesIcon} title={languageOption.label} subtitle={t('language')} />
        )}
        <Row icon={HistoryIcon} title={formatDayLabel(firstSeen)} subtitle={t('firstSeen')} />
        {followUpsStopped && (
          <Row icon={BellOffIcon} title={t('followUpsStopped')} subtitle={t('followUps')} />
        )}
      </RowGroup>
    </Section>
  );
}
