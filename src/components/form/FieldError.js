import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Text } from '../display/Text';

export function FieldError({ message }) {
  useVoiceOverAnnouncement(message);

  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
