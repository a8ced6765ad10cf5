import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Resolves with something to tell the person, or null when the share sheet has said it all. */
export async function shareText(message: string): Promise<string | null> {
  await Share.share({ message });
  return null;
}

export async function shareCalendarFile(contents: string): Promise<string | null> {
  // One name for every night, so that the phone keeps no more than the last.
  const file = new File(Paths.cache, 'stargazing.ics');
  file.write(contents);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  return null;
}
