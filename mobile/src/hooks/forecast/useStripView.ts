import { create } from 'zustand';
import { haptics } from '@services/haptics';
import { useDetailLevel } from './useDetailLevel';

// Kept while the app runs, so that one site's sky can be held against another's.
const useChoice = create(() => ({ showsSky: false }));

function turn() {
  haptics.select();
  useChoice.setState(({ showsSky }) => ({ showsSky: !showsSky }));
}

/** Whether the strip shows the weather or the sky, and in how much detail. */
export function useStripView() {
  return { showsSky: useChoice().showsSky, isObserver: useDetailLevel().isObserver, turn };
}

export type StripView = ReturnType<typeof useStripView>;
