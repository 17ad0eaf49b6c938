import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api, useGetBusinessQuery } from '../../../api/generated/endpoints';
import { Row, RowGroup, Section, Switch } from '../../../components';
import { useOptimisticMutation } from '../../../hooks';

function FieldSwitchRow({ contact, fieldName, title, subtitle }) {
  const updateContact = useOptimisticMutation(api.endpoints.updateContact);
  const contactId = contact.id;

  function setFieldValue(value) {
    const cacheUpdate = api.util.updateQueryData('getContact', { contactId }, (draft) => {
      draft[fieldName] = value;
    });
    updateContact({ contactId, body: { [fieldName]: value } }, { cacheUpdate });
  }

  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} value={contact[fieldName]} onValueChange={setFieldValue} />}
    />
  );
}

export function ContactSwitches({ contact }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'page' });
  const navigation = useNavigation();
  const { data: business } = useGetBusinessQuery();

  return (
    <Section title={t('replies')}>
      <RowGroup>
        <FieldSwitchRow
          contact={contact}
          fieldName="isSavedContact"
          title={t('saved')}
          subtitle={business && t(business.skipSavedContacts ? 'savedSkipped' : 'savedAnswered')}
        />
        <FieldSwitchRow
          contact={contact}
          fieldName="blocked"
          title={t('blocked')}
          subtitle={t('blockedHint')}
        />
        {contact.isBlacklisted && (
          <Row
            title={t('blacklisted')}
            subtitle={t('blacklistedHint')}
            subtitleTone="warning"
            onPress={() => navigation.navigate('Blacklist', undefined, { pop: true })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
