import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A scroll view whose content rises with the keyboard, by as much as the <Screen> footer does. */
export function ChatScrollView(scrollViewProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardChatScrollView
      offset={insets.bottom}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
