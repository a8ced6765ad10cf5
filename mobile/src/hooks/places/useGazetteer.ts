import { Gazetteer } from '@stargazing/core/places';
import { loadedOnDemand } from '@hooks/common/useBundledData';

export const useGazetteer = loadedOnDemand(
  async () => new Gazetteer((await import('../../generated/gazetteer.json')).default)
);
