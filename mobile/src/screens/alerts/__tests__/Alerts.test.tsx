import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DEFAULT_RULE } from '@stargazing/core/alerts';
import { toIso } from '@stargazing/core/time';
import { navigationRef } from '@navigation/navigationRef';
import { AlertServer, idOf, onPhone, resetPhone, RIDGE, TONIGHT } from '@testing/alertWorld';
import { refuse } from '@testing/fakeServer';
import { closeApp, currentRoute, renderApp, returnToForeground } from '@testing/renderApp';

const SAVE = 'PUT /locations/:id/alert-rule';

let phone;
let server;

beforeEach(() => {
  phone = resetPhone();
  server = new AlertServer();
});

const openAlerts = () => renderApp({ server, path: 'alerts' });
const flip = async (label, value) =>
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

const anEvent = (count, fields = {}) => ({
  id: idOf(count),
  ruleId: RIDGE.id,
  locationId: RIDGE.id,
  locationName: `Site ${count}`,
  utcOffsets: RIDGE.utcOffsets,
  night: TONIGHT.night,
  windowStart: TONIGHT.start,
  windowEnd: TONIGHT.end,
  peakScore: 86,
  state: 'sent',
  sentAt: toIso(onPhone(11, 14, 30)),
  heldUntil: null,
  stillExpected: true,
  outlook: TONIGHT,
  ...fields,
});

describe('Alerts', () => {
  it('leads someone with no site to Add Location', async () => {
    server.sites = [];
    await openAlerts();
    await press('Add a site');
    await waitFor(() => expect(currentRoute().name).toBe('AddLocation'));
  });

  it('asks for notifications when the first rule is turned on, and not before or again', async () => {
    phone.permission = AuthorizationStatus.NOT_DETERMINED;
    server.sites = [RIDGE, { ...RIDGE, id: idOf(200), name: 'Lake' }];
    await openAlerts();
    await screen.findByText('No alerts yet. Each one will be listed here.');
    expect(notifee.requestPermission).not.toHaveBeenCalled();

    await flip('Alerts for Ridge', true);
    await screen.findByText('Nothing in the next 48 hours');
    await flip('Alerts for Lake', true);
    await waitFor(() => expect(server.rules).toMatchObject([DEFAULT_RULE, DEFAULT_RULE]));
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Notifications off')).toBeNull();

    await press('Email me');
    await waitFor(() => expect(server.profile.alertEmails).toBe(true));
    await waitFor(() => expect(screen.queryAllByText('Email me').length).toBe(0));
  });

  it('says what keeps an alert away: quiet hours, the budget, a server that cannot mail', async () => {
    server.about.alertMail = 'no-public-url';
    server.setRule({ ...DEFAULT_RULE, problem: 'over-budget' });
    server.preview = () => ({
      catches: [{ ...TONIGHT, fate: 'quiet', heldUntil: null }],
      obstacle: null,
    });
    await openAlerts();
    await screen.findByText('Lost to quiet hours: Tonight, 22:00–01:00');
    await screen.findByText(/cannot send alert emails until its owner sets PUBLIC_URL/);
    expect(screen.queryByText('Email me')).toBeNull();
    expect(screen.getByText(/watches more places than it can keep fresh/)).toBeOnTheScreen();
  });

  it('stores a rule when notifications are denied, and badges it until they are allowed', async () => {
    phone.permission = AuthorizationStatus.NOT_DETERMINED;
    phone.answerToPrompt = AuthorizationStatus.DENIED;
    await openAlerts();
    await flip('Alerts for Ridge', true);
    await screen.findByText('Notifications off');
    expect(server.rules).toMatchObject([{ enabled: true }]);
    await press('Email me');
    await screen.findByText('Notifications are off');
    expect(screen.getByText('Allow notifications')).toBeOnTheScreen();

    phone.permission = AuthorizationStatus.AUTHORIZED;
    await returnToForeground();
    await waitFor(() => expect(screen.queryByText('Notifications off')).not.toBeOnTheScreen());
  });

  it('puts the switch back and says so when a save fails', async () => {
    server.on(SAVE, () => refuse(503, 'unavailable', 'The server is busy'));
    await openAlerts();
    await flip('Alerts for Ridge', true);
    await screen.findByText('The server is busy');
    expect(screen.getByLabelText('Alerts for Ridge').props).not.toMatchObject({ value: true });
  });

  it('says what became of each alert, what is coming first, and opens one that lies ahead', async () => {
    const moved = { ...TONIGHT, start: toIso(onPhone(12, 3)), end: toIso(onPhone(12, 5)) };
    const halfAnHourAgo = toIso(onPhone(11, 14, 30));
    const unsent = { state: 'expired', sentAt: null, outlook: null };
    server.history = [
      anEvent(6, { ...unsent, unsentReason: 'rule-off' }),
      anEvent(7, { ...unsent, state: 'held', unsentReason: 'quiet-hours' }),
      anEvent(8, { outlook: null, isElsewhere: true }),
      anEvent(1, { seenAt: halfAnHourAgo }),
      anEvent(2, { stillExpected: false, outlook: moved }),
      anEvent(3, { state: 'held', sentAt: null, heldUntil: toIso(onPhone(11, 18)) }),
      anEvent(4, { state: 'failed', sentAt: null }),
      anEvent(5, { outlook: null, mailedAt: halfAnHourAgo, calledOffAt: halfAnHourAgo }),
    ];
    await openAlerts();
    await screen.findByText('Seen 30 min ago');
    await press('Show 2 more');
    const inOrder = [
      'Coming up',
      'Held until 18:00',
      'Not sent yet, retrying',
      'Called off',
      'Alert mailed 30 min ago',
      '03:00–05:00',
      'Announced as 22:00–01:00, peak 86.',
      'Not seen yet',
      'Rules',
      'History',
      'Not sent: rule turned off',
      'Lost to quiet hours',
      'Where you were then',
      'Not seen',
    ];
    const shown = screen.getAllByText(new RegExp(`^(${inOrder.join('|')})$`));
    expect(shown.map(text => text.props.children)).toEqual(inOrder);
    fireEvent.press(screen.getByText('Site 1'));
    await waitFor(() => expect(currentRoute().params).toMatchObject({ night: '2026-11-11' }));
  });

  it('offers a retry with nothing saved, and saved rules under a banner once there are some', async () => {
    server.setRule({ ...DEFAULT_RULE, quietStart: '23:00', quietEnd: '07:00' });
    server.on('GET /alert-rules', () => refuse(500, 'internal', 'Something broke'));
    await openAlerts();
    await screen.findByText('That did not load');
    server.on('GET /alert-rules', () => server.rules);
    await press('Retry');
    await screen.findByText('75 or more for 2 hours · Quiet 23:00–07:00');

    await closeApp();
    server.reachable = false;
    await openAlerts();
    await screen.findByText('Showing what was saved on this device.');
    await screen.findByText('75 or more for 2 hours · Quiet 23:00–07:00');
  });
});

describe('Alert Rule', () => {
  async function openEditor() {
    await openAlerts();
    await press(/^Edit rule for Ridge/);
    await screen.findByText('Save rule');
  }

  function pickTime(field, hour, minute) {
    const picker = screen.UNSAFE_getAllByType(DateTimePicker)[field === 'From' ? 0 : 1];
    fireEvent(picker, 'confirm', new Date(Date.UTC(2024, 0, 15, hour, minute)));
  }

  it('shows what the rule would catch as it is edited, or why nothing can', async () => {
    server.preview = ({ minScore }) =>
      minScore <= 70
        ? { catches: [{ ...TONIGHT, fate: 'send', heldUntil: null }], obstacle: null }
        : { catches: [], obstacle: { cause: 'darkness', ceiling: 70, until: '2026-12-09' } };
    await openEditor();
    await screen.findByText('Cannot fire until Wed 9 Dec');
    await flip('Minimum score', 70);
    await screen.findByText('Tonight');
    expect(screen.getByText('22:00–01:00')).toBeOnTheScreen();
    expect(screen.getByText('Dew from midnight.')).toBeOnTheScreen();
    expect(server.requestsTo(SAVE)).toEqual([]);
  });

  it('saves the sliders and quiet hours, and the list shows them', async () => {
    await openEditor();
    await flip('Minimum score', 85);
    await flip('Minimum run', 1);
    await flip('Quiet hours', true);
    await screen.findByLabelText('From, 23:00');
    pickTime('From', 0, 30);
    await screen.findByLabelText('From, 00:30');
    await flip('Quiet hours', false);
    await flip('Quiet hours', true);
    await flip('Ignore the Moon', true);
    await flip('Remind me', true);
    await press('Save rule');
    await screen.findByText('85 or more for 1 hour · Moon ignored · Reminder · Quiet 00:30–07:00');
    expect(server.rules).toMatchObject([{ minScore: 85, quietStart: '00:30', enabled: true }]);
  });

  it('opens a site with no rule switched off, and warns of silence and of an unsaved switch', async () => {
    phone.permission = AuthorizationStatus.DENIED;
    await renderApp({ server, path: `sites/${RIDGE.id}/alert` });
    expect((await screen.findByLabelText('Alerts for Ridge')).props).not.toMatchObject({
      value: true,
    });
    await flip('Alerts for Ridge', true);
    await screen.findByText('Notifications off');
    await flip('Email me too', true);
    await waitFor(() => expect(server.profile.alertEmails).toBe(true));
    navigationRef.goBack();
    await screen.findByText('Discard your changes?');
  });

  it('refuses quiet hours that end as they start', async () => {
    await openEditor();
    await flip('Quiet hours', true);
    await screen.findByLabelText('Until, 07:00');
    pickTime('Until', 23, 0);
    await press('Save rule');
    await screen.findByText('Quiet end must differ from quiet start');
    expect(server.requestsTo(SAVE)).toEqual([]);
  });

  it('keeps the edits after a failed save, and asks before dropping them', async () => {
    await openEditor();
    await flip('Minimum run', 4);
    server.on(SAVE, () => refuse(503, 'unavailable', 'The server is busy'));
    await press('Save rule');
    await screen.findByText('The server is busy');
    navigationRef.goBack();
    await screen.findByText('Discard your changes?');
    expect(currentRoute().name).toBe('AlertRule');
    await press('Discard');
    await waitFor(() => expect(currentRoute().name).toBe('Alerts'));
  });

  it('says so when its site has been deleted', async () => {
    await renderApp({ server, path: `sites/${idOf(999)}/alert` });
    expect(await screen.findByText('This site is gone')).toBeOnTheScreen();
  });
});
