/** Fills the space that is left, and gives its children only the insets that still overlap it. */
export { SafeAreaProvider as RemainingInsets } from 'react-native-safe-area-context';
