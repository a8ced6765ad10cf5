import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { askForPosition } from '@services/position/position';
import { setPreferences } from '@store/preferences';
import { useHardwareBack } from '@hooks/common/useHardwareBack';

const finish = () => setPreferences({ onboarded: true });

export function useOnboardingScreen(panelCount: number) {
  const [index, setIndex] = useState(0);
  const last = panelCount - 1;
  const move = (by: number) => setIndex(shown => Math.max(0, Math.min(last, shown + by)));
  useHardwareBack(index > 0, () => move(-1));
  // Whatever the answer, saved sites work, so Sign-in comes next.
  const asking = useMutation({ mutationFn: askForPosition, onSettled: finish });
  return {
    index,
    isLast: index === last,
    move,
    allowLocation: () => asking.mutate(),
    asking: asking.isPending,
    finish,
  };
}
