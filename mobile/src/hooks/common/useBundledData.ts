import { useEffect } from 'react';
import { create } from 'zustand';

interface BundledData<T> {
  data: T | null;
  /** Only a browser can fail, since it downloads the data when it is first wanted. */
  hasFailed: boolean;
  retry: () => void;
}

/** A hook for data that loads once, when a screen first needs it. */
export function loadedOnDemand<T>(load: () => Promise<T>): () => BundledData<T> {
  let attempt: Promise<void> | null = null;
  const useData = create<BundledData<T>>(set => ({
    data: null,
    hasFailed: false,
    retry() {
      if (attempt) {
        return;
      }
      set({ hasFailed: false });
      attempt = load().then(
        data => set({ data }),
        () => {
          attempt = null;
          set({ hasFailed: true });
        }
      );
    },
  }));
  return function useLoadedData() {
    useEffect(() => useData.getState().retry(), []);
    return useData();
  };
}
