import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSessionUpkeep } from '@hooks/account/useSessionUpkeep';
import { watchConnectivity } from '@services/connectivity';
import { queryClient } from '@services/queryClient';
import { useSocketStatus } from '@services/socket';
import { connectTo } from '@testing/renderApp';

function moveTo(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  listeners.forEach(([, listener]) => listener(state));
}

const wrapper = props => <QueryClientProvider client={queryClient} {...props} />;

test.each([
  ['survived is kept', () => {}, 1],
  ['died unannounced is replaced', server => server.forgetSockets(), 2],
  ['was closed is replaced', server => server.dropSockets(1006), 2],
])('on a return from the background, a socket that %s', async (_fate, meanwhile, connections) => {
  const server = await connectTo();
  jest.useFakeTimers();
  const stopWatching = watchConnectivity();
  renderHook(useSessionUpkeep, { wrapper });
  await jest.advanceTimersByTimeAsync(1000);
  moveTo('background');
  meanwhile(server);
  moveTo('active');
  await jest.advanceTimersByTimeAsync(9000);
  stopWatching();

  expect(useSocketStatus.getState()).toBe('ready');
  expect(server.frames.filter(({ type }) => type === 'auth')).toHaveLength(connections);
});
