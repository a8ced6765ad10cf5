import generateLights from './generateLights.mts';

await generateLights();
