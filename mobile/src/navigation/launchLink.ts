import { Linking } from 'react-native';
import { navigationRef } from './navigationRef';

let earlyLink: string | null = null;

// After a background wake on iOS the script is already running, with no launch options. A link
// that then opens the app comes only as an event, before any screen is there to hear it.
Linking.addEventListener('url', ({ url }) => {
  if (!navigationRef.isReady()) {
    earlyLink = url;
  }
});

/** The link that opened the app, if one did. */
export async function takeLaunchLink(): Promise<string | null> {
  const launchedWith = await Linking.getInitialURL();
  const link = earlyLink ?? launchedWith;
  earlyLink = null;
  return link;
}
