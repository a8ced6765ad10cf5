import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocations } from '@hooks/sites/useLocations';
import { describeError } from '@services/requestError';
import { forgetPosition } from '@services/sites/currentRow';

export function useForgetPosition() {
  const row = useLocations().data?.find(site => site.isCurrent);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const forgetting = useMutation({ mutationFn: forgetPosition, onSuccess: close });

  return {
    hasPosition: row !== undefined,
    isAsking,
    ask() {
      forgetting.reset();
      setIsAsking(true);
    },
    close,
    confirm: () => (row ? forgetting.mutate(row) : close()),
    busy: forgetting.isPending,
    failure: forgetting.error && describeError(forgetting.error),
  };
}
