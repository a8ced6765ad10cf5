import { loadedOnDemand } from '@hooks/common/useBundledData';

export const useOutlines = loadedOnDemand(
  async () => (await import('../../generated/outlines.json')).default
);
