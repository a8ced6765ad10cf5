import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef } from 'react';
import { useAppNavigation } from './routes';

type HeaderOptions = Pick<NativeStackNavigationOptions, 'title' | 'headerRight'>;

/** Sets the screen's title and header buttons. Keep `headerRight` stable with `useCallback`. */
export function useHeader({ title, headerRight }: HeaderOptions): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title !== undefined && { title }), headerRight });
  }, [navigation, title, headerRight]);
}

/** For a screen that its stack opens with the right title. Setting one draws every header again. */
export function useTitleChanges(title: string | undefined): void {
  const navigation = useAppNavigation();
  const shown = useRef(title);
  useLayoutEffect(() => {
    if (title !== undefined && title !== shown.current) {
      shown.current = title;
      navigation.setOptions({ title });
    }
  }, [navigation, title]);
}
