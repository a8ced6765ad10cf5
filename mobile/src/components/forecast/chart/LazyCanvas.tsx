import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useWantsSkia } from '@hooks/forecast/useWantsSkia';
import type { ChartShapes } from './chartShapes';
import { loadCanvas } from './loadCanvas';
import { PlainCanvas } from './PlainCanvas';

// A query, not React.lazy: a load that fails offline is tried again on reconnecting.
export function LazyCanvas({ shapes }: { shapes: ChartShapes }) {
  const { wantsSkia, ref } = useWantsSkia();
  const { data } = useQuery({
    queryKey: ['nightCanvas'],
    queryFn: async () => ({ Canvas: (await loadCanvas()).default }),
    staleTime: Infinity,
    enabled: wantsSkia,
  });
  const Canvas = wantsSkia && data ? data.Canvas : PlainCanvas;
  return (
    <View ref={ref}>
      <Canvas shapes={shapes} />
    </View>
  );
}
