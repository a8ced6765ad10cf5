// The type of `@stargazing/core/lights.json`, which `npm run generate` builds.
import type { LightsFile } from './lightsFile';

declare const lights: LightsFile;
export default lights;
