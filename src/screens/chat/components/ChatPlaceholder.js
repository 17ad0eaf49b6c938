import { StyleSheet } from 'react-native';

import { ChatScrollView } from './ChatScrollView';

/** Replaces the message list. It scrolls because, on iOS, only a drag dismisses the keyboard. */
export function ChatPlaceholder({ children }) {
  return (
    <ChatScrollView testID="chat-placeholder" contentContainerStyle={styles.content}>
      {children}
    </ChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
