import { createFormatter, type Formatter } from '@stargazing/core/format';
import { useMemo } from 'react';
import { useProfile } from '@hooks/account/useProfile';

export function useFormatter(): Formatter {
  const { units, windUnit, clock } = useProfile();
  return useMemo(() => createFormatter({ units, windUnit, clock }), [units, windUnit, clock]);
}
