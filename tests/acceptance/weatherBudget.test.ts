import { MINUTE_MS } from '@stargazing/core/time';
import { test } from 'vitest';
import { putRule, settleAlerts } from '../../backend/tests/support/alerts';
import { expectAccessible, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile({ env: { OPEN_METEO_DAILY_CALLS: '14' } });

test('a person past their share is told why on the list, the forecast and the rule', async () => {
  const user = await stage.server.signIn();
  const ridge = await user.addSite({ name: 'Ridge' });
  await settleAlerts(stage.server);
  const lake = await user.addSite({ name: 'Lake', lat: 53 });
  await settleAlerts(stage.server);

  const device = await stage.open({ user, viewport: SMALL_PHONE });
  const shareIsUsed = () => device.text(/You have used your share/).waitFor();
  await shareIsUsed();
  await expectAccessible(device, 'budget-list');

  await device.goto(`sites/${lake.id}`);
  await device.text(/your share .* Nothing is stored for this site yet/).waitFor();
  await device.screenshot('budget-nothing-stored');

  await stage.advance(61 * MINUTE_MS);
  await device.goto(`sites/${ridge.id}`);
  await device.text(/Updated \d+ min ago · You have used your share/).waitFor();
  await expectAccessible(device, 'budget-stored-hours');

  await putRule(user, ridge);
  await stage.advance(MINUTE_MS);
  await device.goto('alerts');
  await device.text(/watches more places than it can keep fresh/).waitFor();
  await expectAccessible(device, 'budget-rule');
});
