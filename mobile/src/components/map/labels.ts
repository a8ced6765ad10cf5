import { placesIn, type Gazetteer, type Place } from '@stargazing/core/places';
import { boundsOf, toScreen, worldSize, type Viewport } from './viewport';

const CANDIDATES = 300;
const CITY_SIZE = 50;
const LETTER_WIDTH = 0.6;
const CLEARANCE = { x: 12, y: 12 };
/** Labels are chosen again only after the view moves this far, which keeps a drag cheap. */
const STEP = 128;

export const LABEL_OFFSET = 6;

export const isCity = (place: Place): boolean => place.size >= CITY_SIZE;
export const labelFontSize = (place: Place): number => (isCity(place) ? 13 : 11.5);

/** A slightly larger view that stays the same while `view` moves a little. */
export function labellingView(view: Viewport): Viewport {
  const zoom = Math.floor(view.zoom * 2) / 2;
  const snap = (at: number) => (Math.round((at * worldSize(zoom)) / STEP) * STEP) / worldSize(zoom);
  return {
    zoom,
    x: snap(view.x),
    y: snap(view.y),
    width: view.width + STEP,
    height: view.height + STEP,
  };
}

/** The room that a place's dot and name take on screen. */
export function labelBox(view: Viewport, place: Place) {
  const { x, y } = toScreen(view, place);
  const fontSize = labelFontSize(place);
  return {
    left: x,
    right: x + LABEL_OFFSET + place.name.length * fontSize * LETTER_WIDTH,
    top: y - fontSize / 2,
    bottom: y + fontSize / 2,
  };
}

/** Larger places claim their room first. Zooming in from `view` only moves them further apart. */
export function chooseLabels(gazetteer: Gazetteer, view: Viewport): Place[] {
  // From afar, a hamlet that happens to stand alone would read as a major city.
  const smallestSize = 64 - 6 * view.zoom;
  const taken: ReturnType<typeof labelBox>[] = [];
  return placesIn(gazetteer, boundsOf(view), CANDIDATES, smallestSize).filter(place => {
    const box = labelBox(view, place);
    const isFree = taken.every(
      other =>
        box.left > other.right + CLEARANCE.x ||
        box.right < other.left - CLEARANCE.x ||
        box.top > other.bottom + CLEARANCE.y ||
        box.bottom < other.top - CLEARANCE.y
    );
    if (isFree) {
      taken.push(box);
    }
    return isFree;
  });
}
