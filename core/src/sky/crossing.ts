const PRECISION_MS = 5;
const MAX_STEPS = 40;

/**
 * When a smooth curve, whose signs differ at `start` and `end`, passes zero. The server and the
 * phone both find events this way, so they round them to the same minute.
 */
export function crossingBetween(heightAt: (time: number) => number, start: number, end: number) {
  let kept = { time: start, height: heightAt(start) };
  let latest = { time: end, height: heightAt(end) };
  // False position, with the Illinois rule that stops one end from sticking.
  for (let step = 0; step < MAX_STEPS; step++) {
    const move = (latest.height * (kept.time - latest.time)) / (latest.height - kept.height);
    const time = latest.time + move;
    if (Math.abs(move) < PRECISION_MS) {
      return Math.round(time);
    }
    const height = heightAt(time);
    kept = height * latest.height < 0 ? latest : { time: kept.time, height: kept.height / 2 };
    latest = { time, height };
  }
  return Math.round(latest.time);
}
