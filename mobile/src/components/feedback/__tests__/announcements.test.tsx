import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Input } from '@components/controls/TextField';
import { Banner } from '../Banner';

const form = (error?: string) => (
  <>
    <Banner message="Updated just now" />
    <Input label="Name" error={error} />
    {error && <Banner kind="error" title="Not saved" message="Try again" />}
  </>
);

test('VoiceOver is told of each error once; Android has its live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const { rerender } = render(form());
  rerender(form('Too long'));
  rerender(form('Too long'));
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Too long', 'Not saved. Try again'] : []
  );
});
