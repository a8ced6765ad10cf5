import { screen, waitFor } from '@testing-library/react-native';
import { setPreferences } from '@store/preferences';
import { startClockAt } from '@testing/clock';
import { phonePosition } from '@testing/fakeGeolocation';
import { FakeServer, refuse } from '@testing/fakeServer';
import { press, type } from '@testing/gestures';
import { closeApp, currentRoute, renderApp } from '@testing/renderApp';

const reachesLocations = () => waitFor(() => expect(currentRoute().name).toBe('Locations'));

async function openSignIn(server = new FakeServer()) {
  setPreferences({ onboarded: true });
  return renderApp({ server, signedIn: false });
}

async function askForCode(email = 'ana@example.org') {
  await type('Email', email);
  await press('Send code');
}

describe('Onboarding', () => {
  test('shows three panels, asks for location access, and goes on when it is refused', async () => {
    await renderApp({ signedIn: false });
    for (const title of ['Is tonight worth it?', 'Catch the clear nights', 'Look up together']) {
      expect(await screen.findByText(title)).toBeOnTheScreen();
      await press('Continue');
    }
    expect(phonePosition.prompts).toBe(0);
    await press('Allow location access');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(phonePosition.prompts).toBe(1);
  });

  test('can be skipped without a prompt, and is shown only once', async () => {
    await renderApp({ signedIn: false });
    await press('Skip');
    await press('Skip');
    await closeApp();
    await renderApp({ signedIn: false });
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(phonePosition.prompts).toBe(0);
  });
});

test('an email and a code sign in as people type them', async () => {
  const server = await openSignIn();
  await askForCode(' Ana@Example.org ');
  await type('Code', '000 000');
  await reachesLocations();
  expect(server.requestsTo('POST /auth/verify').map(request => request.body)).toEqual([
    { email: 'ana@example.org', code: '000000', clientId: expect.any(String) },
  ]);
});

test('a malformed email is refused beside its field, with no request', async () => {
  const server = await openSignIn();
  await askForCode('ana@');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.requestsTo('POST /auth/code')).toEqual([]);
});

test('a wrong code shows inline, and a new code can be sent', async () => {
  const server = await openSignIn();
  await askForCode();
  await type('Code', '123456');
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  await press('Send a new code');
  await screen.findByText(/A new code/);
  expect(screen.queryByText(/wrong or has expired/)).toBeNull();
  expect(server.requestsTo('POST /auth/code')).toHaveLength(2);
  await type('Code', '000000');
  await reachesLocations();
});

test('an unreachable server offers Retry and keeps the email', async () => {
  const server = await openSignIn();
  server.reachable = false;
  await askForCode();
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  server.reachable = true;
  await press('Retry');
  await press('Change email');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@example.org');
});

test('a refusal is worded as the server words it', async () => {
  const limited = refuse(429, 'rate_limited', 'Try again in 5 minutes');
  await openSignIn(new FakeServer().on('POST /auth/code', () => limited));
  await askForCode();
  expect(await screen.findByText('Try again in 5 minutes')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test.each([
  ['mail', /We sent a 6-digit code to ana@example.org/],
  ['terminal', /printed the code for ana@example.org in its terminal/],
  ['fixed', /Enter 000000/],
])('says where the code went when delivery is %s', async (codeDelivery, words) => {
  const server = new FakeServer();
  server.about.codeDelivery = codeDelivery;
  await openSignIn(server);
  await askForCode();
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a new person chooses a valid name, even after closing the app halfway', async () => {
  const server = new FakeServer();
  server.profile = null;
  await openSignIn(server);
  await askForCode();
  await type('Code', '000000');
  await screen.findByLabelText('Display name');
  await closeApp();

  await renderApp({ server, signedIn: false });
  await type('Display name', 'Al');
  await press('Continue');
  expect(await screen.findByText('Display name must be 3–24 characters')).toBeOnTheScreen();
  await type('Display name', '  Ana   Lima ');
  await press('Continue');
  await reachesLocations();
  expect(server.profile.displayName).toBe('Ana Lima');
});

test('the code step outlives a restart, and a retry after a lost reply is known as one', async () => {
  const server = await openSignIn();
  await askForCode();
  server.losesReplies = true;
  await type('Code', '000000');
  await screen.findByText("Can't reach the server");
  await closeApp();

  server.losesReplies = false;
  await renderApp({ server, signedIn: false });
  await type('Code', '000000');
  await reachesLocations();
  const [first, second] = server.requestsTo('POST /auth/verify');
  expect(second.body).toEqual(first.body);
  expect(server.requestsTo('POST /auth/code')).toHaveLength(1);
});

test('used-up tries are named, and once the code has expired the email is offered again', async () => {
  const usedUp = refuse(401, 'tries_used_up', 'All 5 tries for this code are used up');
  const server = await openSignIn(new FakeServer().on('POST /auth/verify', () => usedUp));
  await askForCode();
  await type('Code', '000000');
  expect(await screen.findByText(/tries for this code are used up/)).toBeOnTheScreen();
  await closeApp();

  startClockAt(Date.now() + 11 * 60_000);
  await renderApp({ server, signedIn: false });
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@example.org');
});
