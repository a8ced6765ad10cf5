import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import { bodyOf } from '../support';
import { alertWorldForFile, historyOf, putRule, settleAlerts } from '../support/alerts';
import { hasTimeLeft, isBedtime, isFresh, isQuiet, isSurelyLater } from './simulatedMonth';
import { mayBeTold, qualifyingRuns, runsIn, START, startSimulation } from './simulatedMonth';

const world = alertWorldForFile({ recorded: false, mailed: true });

/** What a mail says of each site and night, read from its text. */
const noticesIn = mail =>
  mail.text.split('\n\n').flatMap(paragraph => {
    const [, siteId, night] = /\/app\/sites\/(\S+)\?night=(\S+)/.exec(paragraph) ?? [];
    return siteId ? [{ siteId, night, isOff: paragraph.includes('Called off') }] : [];
  });

it('mails each good night once and calls off each spoiled one, over 30 days with no device', async () => {
  const { clock, mailbox, server } = world;
  const { random, randomRule, watches, troubles, forecasts, step } = await startSimulation(
    world,
    13
  );
  const tally = { alerts: 0, callOffs: 0, smallDips: 0, waitedForMorning: 0, mailOutages: 0 };

  async function checkMail(watch, forecast, notices, now) {
    const { nights, rule, site } = watch;
    const nearRuns = runsIn(watch, forecast, rule.minScore - 15);
    for (const { night, isOff } of notices.filter(notice => notice.siteId === site.id)) {
      const what = `${night} at ${toIso(now)}`;
      const isRude = isBedtime(watch, now) && isSurelyLater(watch, night, now) && now > START;
      expect([isQuiet(watch, now), isRude], what).toEqual([false, false]);
      const openRuns = nearRuns.filter(run => run.night === night && run.end > now);
      if (isOff) {
        expect([nights.get(night)?.state, openRuns], what).toEqual(['mailed', []]);
        nights.get(night).state = 'called off';
        tally.callOffs++;
      } else {
        expect(nights.get(night)?.state, what).toBe('qualified');
        expect(
          openRuns.some(run => run.end - now >= HOUR_MS / 2),
          what
        ).toBe(true);
        const events = await historyOf(watch.user);
        const event = events.find(each => each.locationId === site.id && each.night === night);
        nights.set(night, { state: 'mailed', end: toMs(event.windowEnd) });
        tally.alerts++;
      }
    }
  }

  function checkNothingIsOwed(watch, forecast, now) {
    const { nights, rule } = watch;
    for (const run of qualifyingRuns(watch, forecast, now)) {
      if (nights.get(run.night).state === 'qualified' && hasTimeLeft(run, now)) {
        expect(mayBeTold(watch, run.night, now), `missed ${run.night} at ${toIso(now)}`).toBe(
          false
        );
        tally.waitedForMorning += Number(isBedtime(watch, now));
      }
    }
    const hasRun = (night, minScore) =>
      runsIn(watch, forecast, minScore).some(run => run.night === night);
    for (const [night, mailed] of nights) {
      if (mailed.state === 'mailed' && hasTimeLeft(mailed, now) && isFresh(forecast, now)) {
        const isSpoiled = !hasRun(night, rule.minScore - 15);
        expect(isSpoiled && mayBeTold(watch, night, now), `spoiled ${night} at ${toIso(now)}`).toBe(
          false
        );
        tally.smallDips += Number(!isSpoiled && !hasRun(night, rule.minScore));
      }
    }
  }

  async function compare() {
    const now = clock.now();
    const sources = await forecasts();
    const notices = mailbox.mails.splice(0).flatMap(noticesIn);
    for (const [index, watch] of watches.entries()) {
      for (const { night } of qualifyingRuns(watch, sources[index], now)) {
        watch.nights.set(night, watch.nights.get(night) ?? { state: 'qualified' });
      }
      await checkMail(watch, sources[index], notices, now);
      if (!mailbox.fault) {
        checkNothingIsOwed(watch, sources[index], now);
      }
    }
  }

  for (const watch of watches) {
    await bodyOf(watch.user.patch('/profile', { alertEmails: true }));
    watch.nights = new Map();
    watch.rule = await putRule(watch.user, watch.site, randomRule());
  }
  await settleAlerts(server);
  await compare();
  while (clock.now() < START + 30 * DAY_MS) {
    mailbox.fault = random() < 0.08 ? 'busy' : null;
    tally.mailOutages += Number(mailbox.fault !== null);
    await step();
    await compare();
  }

  expect(tally.alerts).toBeGreaterThan(100);
  expect(tally.callOffs).toBeGreaterThan(20);
  expect(Object.entries({ ...tally, ...troubles }).filter(([, count]) => count === 0)).toEqual([]);
}, 900_000);
