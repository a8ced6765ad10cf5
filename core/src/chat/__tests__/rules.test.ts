import { describe, expect, it } from 'vitest';
import { isMuted, messageTextSchema, tagNamesakes, unreadLabel, waitBeforeSending } from '..';

const NOW = Date.parse('2026-03-01T20:00:00Z');

describe('chat rules', () => {
  it.each([
    [null, 0],
    [NOW, 3000],
    [NOW - 2999, 1],
    [NOW - 3000, 0],
    [NOW + 1000, 3000],
    [NOW + 3_600_000, 0],
  ])('after a message at %s, the wait is %i ms', (lastSentAt, wait) => {
    expect(waitBeforeSending(lastSentAt, NOW)).toBe(wait);
  });

  it('ends a mute at its time', () => {
    expect(isMuted('2026-03-01T20:00:01Z', NOW)).toBe(true);
    expect(isMuted('2026-03-01T20:00:00Z', NOW)).toBe(false);
    expect(isMuted(null, NOW)).toBe(false);
  });

  it('tags only the people who share a name, however it is typed', () => {
    const people = [
      { id: 'aa01', displayName: 'Ben' },
      { id: 'aa01', displayName: 'Ben' },
      { id: 'bb02', displayName: 'BÉN' },
      { id: 'cc03', displayName: 'Cleo' },
      { id: 'cc03', displayName: 'Cleo' },
    ];
    expect(Object.fromEntries(tagNamesakes(people))).toEqual({ aa01: '#AA01', bb02: '#BB02' });
  });

  it('shortens large unread counts', () => {
    expect([1, 99, 100, 240].map(unreadLabel)).toEqual(['1', '99', '99+', '99+']);
  });

  it('measures a message in code points, after trimming', () => {
    const fits = text => messageTextSchema.safeParse(text).success;
    expect(fits(` ${'🔭'.repeat(1000)}\n`)).toBe(true);
    expect(fits('e\u0301'.repeat(1000))).toBe(true);
    expect(fits('🔭'.repeat(1001))).toBe(false);
    expect(fits(' \n')).toBe(false);
  });
});
