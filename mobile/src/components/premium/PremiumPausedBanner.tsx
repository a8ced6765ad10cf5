import { Banner } from '@components/feedback/Banner';
import { usePremiumPause } from '@hooks/premium/usePremiumPause';

/** Says why a subscriber sees only what is free. Draws nothing for anyone else. */
export function PremiumPausedBanner() {
  const { isPaused, recheck, checking } = usePremiumPause();
  if (!isPaused) {
    return null;
  }
  return (
    <Banner
      dense
      kind="warning"
      title="Premium is paused"
      message="Not checked for 72 hours, so nights 4–7 are locked."
      action={{ label: 'Check', onPress: recheck, busy: checking }}
    />
  );
}
