import type { Feature, Platform } from '../platform';

export async function createChat(_platform: Platform): Promise<Feature> {
  return {};
}
