import { createFormatter, type Formatter } from '@stargazing/core/format';
import { useMemo } from 'react';
import { useProfile } from '@hooks/account/useProfile';

export function useFormatter(): Formatter {
  const { units, clock } = useProfile();
  return useMemo(() => createFormatter({ units, clock }), [units, clock]);
}
