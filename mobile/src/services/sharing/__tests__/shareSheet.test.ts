import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { endSession } from '@services/account/session';
import { shareCalendarFile, shareText } from '../shareSheet';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      exists: mockFiles.has(uri),
      write: contents => mockFiles.set(uri, contents),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

test('text goes to the share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await shareText('Go, 21:00–02:00');
  expect(share).toHaveBeenCalledWith({ message: 'Go, 21:00–02:00' });
});

test('a calendar file is written before the sheet opens, over the last one', async () => {
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    shared.push([mimeType, mockFiles.get(uri)]);
  });
  await shareCalendarFile('first');
  await shareCalendarFile('second');
  expect(shared).toEqual([
    ['text/calendar', 'first'],
    ['text/calendar', 'second'],
  ]);
  expect([...mockFiles.keys()]).toEqual(['file:///cache/stargazing.ics']);
});

test('the last calendar file, which names a site, goes when the session ends', async () => {
  await shareCalendarFile('LOCATION:Home');
  await endSession('deleted');
  expect(mockFiles.size).toBe(0);
});
