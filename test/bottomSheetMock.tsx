import { useImperativeHandle } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** The library's own mock never closes. This one does; the browser tests use the real sheet. */
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
