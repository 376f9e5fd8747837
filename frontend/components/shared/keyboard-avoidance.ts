// Edge to edge on Android, React Native's own KeyboardAvoidingView leaves a gap after the keyboard
// closes, and misses a change of height such as the emoji panel's.
export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
