import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';
import { useAppNavigation } from './routes';

type HeaderOptions = Pick<NativeStackNavigationOptions, 'title' | 'headerRight'>;

/** Sets the screen's title and header buttons. Keep `headerRight` stable with `useCallback`. */
export function useHeader({ title, headerRight }: HeaderOptions): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title !== undefined && { title }), headerRight });
  }, [navigation, title, headerRight]);
}
