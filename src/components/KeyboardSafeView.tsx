import { KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Must fill the window. Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
 * The keyboard covers the bottom inset, which the content already reserves.
 */
export function KeyboardSafeView(props: KeyboardAvoidingViewProps) {
  const insets = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} {...props} />;
}
