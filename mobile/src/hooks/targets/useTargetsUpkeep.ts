import { useEffect } from 'react';
import { onSignOut } from '@services/account/session';
import { NO_STARS, useStarredTargets } from '@store/starredTargets';
import { loadCatalogue } from './useCatalogue';

const AFTER_LAUNCH_MS = 1500;

// Someone whose session merely ran out will sign in again, and no one else is shown their stars.
onSignOut(reason => reason !== 'expired' && useStarredTargets.setState(NO_STARS));

/** Gets the catalogue once the launch is over, so that a browser has it should it go offline. */
export function useTargetsUpkeep(): void {
  useEffect(() => {
    // A failure is shown, with a retry, where the catalogue is wanted.
    const timer = setTimeout(() => loadCatalogue().catch(() => {}), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
}
