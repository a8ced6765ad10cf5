import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { onSignOut } from '../account/session';

// One name for every night, so that the phone keeps no more than the last.
const calendarFile = () => new File(Paths.cache, 'stargazing.ics');

// It names a site, and may hold its position.
onSignOut(() => {
  const file = calendarFile();
  if (file.exists) {
    file.delete();
  }
});

/** Resolves with something to tell the person, or null when the share sheet has said it all. */
export async function shareText(message: string): Promise<string | null> {
  await Share.share({ message });
  return null;
}

export async function shareCalendarFile(contents: string): Promise<string | null> {
  const file = calendarFile();
  file.write(contents);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  return null;
}
