const realNow = Date.now;

/** Makes `Date.now` run on from a given time, until the test ends. */
export function startClockAt(time: number | string) {
  const offset = new Date(time).getTime() - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offset);
}
