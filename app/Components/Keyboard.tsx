export {
  KeyboardAvoidingView as KeyboardPadding,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
