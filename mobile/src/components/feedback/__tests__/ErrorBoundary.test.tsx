import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { Text } from '@components/content/Text';
import { press } from '@testing/gestures';

test('a part that fails to draw is replaced by a message, and Retry draws it again', async () => {
  let broken = true;
  function Part() {
    if (broken) {
      throw new TypeError('internal detail');
    }
    return <Text>Drawn</Text>;
  }
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <Part />
    </ErrorBoundary>
  );
  logging.mockRestore();
  expect(screen.getByText('This could not be shown')).toBeOnTheScreen();
  expect(screen.queryByText(/internal detail/)).toBeNull();
  broken = false;
  await press('Retry');
  expect(screen.getByText('Drawn')).toBeOnTheScreen();
});
