import { useEffect, type RefObject } from 'react';
import type { Point } from './viewport';

const WHEEL_PER_STEP = 200;
// A trackpad pinch arrives as a wheel with Ctrl held, in much smaller amounts.
const PINCH_PER_STEP = 50;

export function useWheelZoom(
  surface: RefObject<HTMLElement | null>,
  zoomBy: (steps: number, anchor: Point) => void
): void {
  useEffect(() => {
    const element = surface.current;
    if (!element) {
      return;
    }
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const steps = -event.deltaY / (event.ctrlKey ? PINCH_PER_STEP : WHEEL_PER_STEP);
      zoomBy(steps, { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [surface, zoomBy]);
}
