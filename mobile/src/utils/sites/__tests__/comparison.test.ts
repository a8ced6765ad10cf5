import { chosenSites, compareSites, inPages } from '../comparison';

const summaryOf = (id, verdicts) => ({
  site: { id, bortle: 4, estimatedSqm: null },
  tonight: {
    nights: verdicts.map((verdict, at) => ({
      date: `2026-11-1${at}`,
      verdict,
      bestScore: 80,
      goodHours: 2 + at,
      darkHours: 2 + at,
    })),
  },
});
const weekStarting = first => [summaryOf('ridge', [first, 'no', 'no', 'no', 'no', 'no', 'go'])];

test('an outlook is the best bet only with the better verdict', () => {
  expect(compareSites(weekStarting('go'), 7).best).toMatchObject({ date: '2026-11-10' });
  expect(compareSites(weekStarting('maybe'), 7).best).toMatchObject({ isOutlook: true });
});

test("saved nights beyond the person's window are left out", () => {
  expect(compareSites(weekStarting('no'), 3)).toMatchObject({
    nights: { length: 3 },
    best: undefined,
  });
});

test('nights that do not fit across are split evenly', () => {
  const { nights } = compareSites(weekStarting('go'), 7);
  expect(inPages(nights, 5).map(page => page.length)).toEqual([4, 3]);
});

test('all sites come back once too few of the chosen are left', () => {
  const sites = ['a', 'b', 'c'].map(id => summaryOf(id, []));
  expect(chosenSites(sites, ['b'])).toEqual([sites[0], sites[2]]);
  expect(chosenSites(sites.slice(1), ['b'])).toEqual(sites.slice(1));
});
