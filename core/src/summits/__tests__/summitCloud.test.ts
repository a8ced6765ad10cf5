import { expect, it } from 'vitest';
import { darkHour } from '../../__tests__/builders';
import { isSummit, summitCloudOf } from '../summitCloud';

const HEIGHTS = [800, 1400, 2000, 2300, 3500, 6000];
const OVERCAST = { cloudTotal: 100, cloudLow: 100 };

function split(covers, weather = {}, elevation = 2400) {
  const levels = covers.map((cover, index) => ({ height: HEIGHTS[index], cover }));
  return Object.values(summitCloudOf(levels, darkHour({ ...OVERCAST, ...weather }), elevation));
}

it.each([
  ['a sea of cloud', [100, 90, 0, 0, 0, 0], {}, [0, 100, 1700]],
  ['a deck that reaches the site', [100, 100, 100, 80, 0, 0], {}, [80, 100, null]],
  ['broken cloud below', [30, 20, 0, 0, 0, 0], {}, [0, 30, null]],
  ['a layer over the site', [100, 0, 0, 0, 70, 0], {}, [70, 100, 1100]],
  ['cirrus between the levels', [100, 0, 0, 0, 0, 0], { cloudHigh: 45 }, [45, 100, 1100]],
  ['less cloud in the mean', [100, 0, 0, 0, 90, 0], { cloudTotal: 40 }, [40, 40, 1100]],
  ['no level over the site', [100, 0], {}, [null, null, null]],
  ['no forecast', [100, 0, 0, 0, 0, 0], { cloudTotal: null }, [null, null, null]],
])('splits %s into above, below and top', (_name, covers, weather, expected) => {
  expect(split(covers, weather)).toEqual(expected);
});

it('counts mid-level cloud as overhead, except on the highest summits', () => {
  const covers = [0, 0, 0, 0, 0, 0];
  expect(split(covers, { cloudMid: 60 }, 2400)[0]).toBe(60);
  expect(split(covers, { cloudMid: 60 }, 4200)[0]).toBe(0);
});

it("takes a site as a summit from 500 m over the models' ground", () => {
  const rises = [isSummit(2400, 1900), isSummit(2400, 1901), isSummit(2400, null)];
  expect(rises).toEqual([true, false, false]);
});
