import { BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
