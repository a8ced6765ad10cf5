import { Platform } from 'react-native';

/** A button's spoken name. In a browser it starts with the text shown, which voice control needs. */
export const buttonName = (shown: (string | number)[], spoken: string): string =>
  Platform.OS === 'web' ? `${shown.join(' ')}. ${spoken}` : spoken;
