import { loadedOnDemand } from '@hooks/common/useBundledData';

export const loadCatalogue = async () => (await import('@stargazing/core/catalogue')).CATALOGUE;

export const useCatalogue = loadedOnDemand(loadCatalogue);
