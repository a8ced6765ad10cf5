import { useQuery } from '@tanstack/react-query';
import type { ChartShapes } from './chartShapes';
import { loadCanvas } from './loadCanvas';
import { PlainCanvas } from './PlainCanvas';

// A query, not React.lazy: a load that fails offline is tried again on reconnecting.
export function LazyCanvas({ shapes }: { shapes: ChartShapes }) {
  const { data } = useQuery({
    queryKey: ['nightCanvas'],
    queryFn: async () => ({ Canvas: (await loadCanvas()).default }),
    staleTime: Infinity,
  });
  return data ? <data.Canvas shapes={shapes} /> : <PlainCanvas shapes={shapes} />;
}
