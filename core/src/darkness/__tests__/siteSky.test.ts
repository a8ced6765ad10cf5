import { expect, it } from 'vitest';
import { describeSiteSky, siteSkyBrightness, skyBandOf } from '..';

it.each([
  [15, 'city'],
  [18.99, 'city'],
  [19, 'bright-suburban'],
  [20, 'suburban'],
  [20.8, 'rural'],
  [21.29, 'rural'],
  [21.3, 'dark'],
])('puts %d mag/arcsec² in the %s band', (sqm, id) => expect(skyBandOf(sqm).id).toBe(id));

it.each([
  [null, 20.4, 20.4, 'Suburban sky, estimated'],
  [3, 17.9, 21.5, 'Dark sky, Bortle 3'],
  [8, 21.7, 18.45, 'City sky, Bortle 8'],
  [null, null, null, null],
])('takes Bortle class %s over an estimate of %s', (bortle, estimatedSqm, brightness, words) => {
  expect(siteSkyBrightness({ bortle, estimatedSqm })).toBe(brightness);
  expect(describeSiteSky({ bortle, estimatedSqm })).toBe(words);
});
