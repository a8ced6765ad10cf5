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
      kind="warning"
      title="Premium is paused"
      message="It could not be checked for 72 hours. All seven nights return once it can be."
      action={{ label: 'Check now', onPress: recheck, busy: checking }}
    />
  );
}
