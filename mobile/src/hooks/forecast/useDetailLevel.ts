import { usePreferences } from '@store/preferences';

export function useDetailLevel() {
  const level = usePreferences(preferences => preferences.detailLevel);
  return { level, isObserver: level !== 'casual', isPhotographer: level === 'photographer' };
}
