import { useDeferredValue } from 'react';

/** False in a part's first frame, so that what is out of view can be drawn after what is in it. */
export const useHasPainted = (): boolean => useDeferredValue(true, false);
