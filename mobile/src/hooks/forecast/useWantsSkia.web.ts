import { useEffect, useRef, useState } from 'react';

/** Only while `ref` is in view: in a browser, a Skia canvas wakes the page for every frame. */
export function useWantsSkia() {
  const ref = useRef<Element>(null);
  const [wantsSkia, setWantsSkia] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(changes =>
      changes.forEach(change => setWantsSkia(change.isIntersecting))
    );
    if (ref.current) {
      observer.observe(ref.current);
    }
    return () => observer.disconnect();
  }, []);
  return { wantsSkia, ref };
}
