import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetView,
} from 'react-native';

export const BottomSheetModalProvider = Portal.Host;

/** Unlike the library's own mock, this one renders its content only while it is presented. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? (
    <Portal>
      <View testID="bottom-sheet">{children}</View>
    </Portal>
  ) : null;
}
