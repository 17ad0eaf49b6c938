import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Row } from '../../../components';

/** Opens a chat in which an unanswered question was asked. */
export function ExampleChatRow({ example, subtitle, style }) {
  const { t } = useTranslation('bot');
  const navigation = useNavigation();
  const { conversationId, messageId } = example;
  const name = example.contactName || t('unanswered.unnamedCustomer');

  return (
    <Row
      aria-label={t('unanswered.openChat', { name })}
      leading={<Avatar name={example.contactName} channelKind={example.channelKind} size={36} />}
      title={name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Chat', { conversationId, messageId })}
      style={style}
    />
  );
}
