import { expect, test } from 'vitest';
import { cloud, format, MUNICH, nightAt } from '../../targets/__tests__/plans';
import { toSpan } from '../../time';
import { sharedNightOf } from '..';

function share({ weather, ...changes } = {}) {
  const { night, sky, offsetAt } = nightAt(MUNICH, '2027-01-06', { weather });
  const site = { id: 'site-1', name: 'Ridge', lat: 48.141592, lon: 11.58 };
  const usual = {
    site,
    night,
    moon: sky.moon,
    sights: ['Saturn', 'Orion'],
    includesPosition: false,
  };
  const shared = sharedNightOf(
    { ...usual, fetchedAt: '2027-01-05T23:30:00Z', ...changes },
    format,
    offsetAt
  );
  return { ...shared, night };
}

test('a night is a few lines that stay true elsewhere and later, and an event for its window', () => {
  const { text, event, night } = share();
  expect(text.split('\n')).toEqual([
    'Stargazing at Ridge, night of Wed 6 Jan',
    expect.stringMatching(/^Go, \d\d:\d\d–\d\d:\d\d \(UTC\+1\)\. Clear/),
    expect.stringMatching(/, 1% lit\.$/),
    'To see: Saturn, Orion.',
    'Forecast of Wed 6 Jan, 00:30. Weather data by Open-Meteo.com',
  ]);
  expect(event).toMatchObject({ ...toSpan(night.window), title: 'Stargazing at Ridge' });
  expect(share({ isOutlook: true }).text).toContain('Only an outlook');
});

test('the position goes along only by choice', () => {
  const { text, event } = share();
  expect(JSON.stringify({ text, event })).not.toMatch(/48\.1|11\.5/);
  expect(share({ includesPosition: true })).toMatchObject({
    text: expect.stringContaining('Position: 48.1416, 11.58'),
    event: { position: { lat: 48.1416, lon: 11.58 } },
  });
});

test('a night with no window has no event, and promises no sights', () => {
  const { text, event } = share({ weather: () => cloud(100) });
  expect(event).toBeNull();
  expect(text).toContain('\nNo. ');
  expect(text).not.toContain('Saturn');
});

test('a storm before the window goes along with the Go', () => {
  const { text } = share({ weather: hour => (hour === 19 ? { weatherCode: 95 } : {}) });
  expect(text).toMatch(/\nGo, 20:00–.*\nAt other hours: thunder, rain or snow possible\.\n/);
});
