import { Skyglow } from '@stargazing/core/skyglow';
import { loadedOnDemand } from '@hooks/common/useBundledData';

export const useSkyglow = loadedOnDemand(
  async () => new Skyglow((await import('@stargazing/core/lights.json')).default)
);
