import { StyleSheet } from 'react-native';

import { Card, ContactAvatar, Row, TimeLabel } from '../../../components';
import { getChannelName, getContactName } from '../../../utils/labels';

export function TopicChatCard({ chat: { conversation, text }, timeLabel, onPress }) {
  const name = getContactName(conversation);

  return (
    <Card
      aria-label={[name, getChannelName(conversation.channel), text, timeLabel].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row
        leading={<ContactAvatar conversation={conversation} size={44} />}
        title={name}
        subtitle={text}
        trailing={<TimeLabel text={timeLabel} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
