import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { SiteMapProps } from './types';
import { dragged, fromScreen, settle, toWorld, zoomed } from './viewport';
import type { Point, Size, Viewport } from './viewport';

const TAP_SLOP = 8;

/** The view of a map of a given size, and the gestures that move it and pick from it. */
export function useViewport(size: Size, { focus, onPick }: SiteMapProps) {
  const [camera, setCamera] = useState(() => ({ focus, ...toWorld(focus), zoom: focus.zoom }));
  if (camera.focus !== focus) {
    setCamera({ focus, ...toWorld(focus), zoom: focus.zoom });
  }
  const view = settle({ x: camera.x, y: camera.y, zoom: camera.zoom, ...size });

  const move = useCallback(
    (change: (from: Viewport) => Viewport) =>
      setCamera(held => ({ ...held, ...change(settle({ ...held, ...size })) })),
    [size]
  );
  const zoomBy = useCallback(
    (steps: number, anchor: Point) => move(from => zoomed(from, steps, anchor)),
    [move]
  );

  const moving = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .withTestId('map-drag')
          .runOnJS(true)
          .minDistance(TAP_SLOP)
          .averageTouches(true)
          .onChange(({ changeX: x, changeY: y }) => move(from => dragged(from, { x, y }))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX: x, focalY: y }) =>
            zoomBy(Math.log2(scaleChange), { x, y })
          )
      ),
    [move, zoomBy]
  );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    // Many people press and hold to drop a pin.
    .maxDuration(5000)
    .onStart(point => onPick(fromScreen(view, point)));

  return { view, zoomBy, gesture: Gesture.Race(moving, tap) };
}
