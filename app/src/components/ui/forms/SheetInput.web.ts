// The sheet library's own input throws on blur in a browser, which has no keyboard to avoid.
export { TextInput as SheetInput } from 'react-native';
