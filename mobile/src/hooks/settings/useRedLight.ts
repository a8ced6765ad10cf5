import { setPreferences, usePreferences } from '@store/preferences';

export const useRedLight = (): boolean => usePreferences(preferences => preferences.redLight);

export const setRedLight = (redLight: boolean): void => setPreferences({ redLight });
