import { useEffect, useEffectEvent, useRef } from 'react';

export function useComingIntoView(hiddenHeight: number, onInView: () => void) {
  const ref = useRef<Element>(null);
  const onChange = useEffectEvent((changes: IntersectionObserverEntry[]) => {
    if (changes.some(change => change.isIntersecting)) {
      onInView();
    }
  });
  useEffect(() => {
    const rootMargin = `0px 0px ${-hiddenHeight}px`;
    const observer = new IntersectionObserver(changes => onChange(changes), { rootMargin });
    if (ref.current) {
      observer.observe(ref.current);
    }
    return () => observer.disconnect();
  }, [hiddenHeight]);
  return { ref };
}
