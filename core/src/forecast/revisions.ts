import type { Judgement, Night } from '../schemas';
import { isDark } from '../scoring';
import { withoutBlend } from '../stations';
import { toIso, toMs } from '../time';
import { judgeHour, judgeNight, type JudgedHour } from '../verdict';

type Revision = Night['revisions'][number];

function changesBetween(before: Judgement, after: Judgement): Partial<Judgement> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Judgement])
    )
  );
}

/** How a night's judgement will change as its hours pass and the station blend ends. */
export function revisionsOf(
  hours: readonly JudgedHour[],
  elevation: number | null,
  now: number,
  blendEndsAt: number | null
): Revision[] {
  const unblended = hours.map(hour =>
    hour.shown.blend ? judgeHour(withoutBlend(hour.shown), elevation) : hour
  );
  const moments = hours.filter(hour => hour.endsAt > now && isDark(hour)).map(hour => hour.endsAt);
  if (blendEndsAt !== null && hours.some(hour => hour.shown.blend)) {
    moments.unshift(blendEndsAt);
  }
  const revisions: Revision[] = [];
  let standing = judgeNight(hours, now);
  for (const moment of moments) {
    const next = judgeNight(unblended, moment);
    const changes = changesBetween(standing, next);
    if (Object.keys(changes).length > 0) {
      revisions.push({ from: toIso(moment), ...changes });
    }
    standing = next;
  }
  return revisions;
}

export function revisedNight(night: Night, now: number): Night {
  const due = night.revisions.filter(revision => toMs(revision.from) <= now);
  return due.reduce<Night>(
    (revised, { from, ...changes }) => ({
      ...revised,
      ...changes,
      revisions: revised.revisions.slice(1),
    }),
    night
  );
}
