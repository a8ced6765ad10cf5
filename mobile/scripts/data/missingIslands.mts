import type { Position } from 'geojson';

/** Islands with a city that Natural Earth leaves out: model-compiled outlines, wound clockwise. */
export const MISSING_ISLANDS: Record<string, Position[]> = {
  Tromsøya: [
    [18.915, 69.631],
    [18.9, 69.641],
    [18.903, 69.658],
    [18.906, 69.672],
    [18.904, 69.684],
    [18.922, 69.695],
    [18.955, 69.701],
    [19.005, 69.713],
    [19.018, 69.703],
    [18.998, 69.683],
    [18.976, 69.666],
    [18.968, 69.652],
    [18.948, 69.639],
    [18.915, 69.631],
  ],
};
