import type { Position } from 'geojson';

export type Box = [[left: number, top: number], [right: number, bottom: number]];

/** What is left of a closed ring on one side of a line: `sign` is 1 to keep what lies above `edge`. */
function keepSide(ring: Position[], axis: 0 | 1, edge: number, sign: 1 | -1): Position[] {
  const depthOf = (point: Position) => sign * ((point[axis] ?? 0) - edge);
  const kept: Position[] = [];
  let from = ring.at(-1) ?? [];
  for (const to of ring) {
    if (depthOf(from) >= 0 !== depthOf(to) >= 0) {
      const share = depthOf(from) / (depthOf(from) - depthOf(to));
      const [start = 0, end = 0] = [from[1 - axis], to[1 - axis]];
      const along = start + share * (end - start);
      kept.push(axis === 0 ? [edge, along] : [along, edge]);
    }
    if (depthOf(to) >= 0) {
      kept.push(to);
    }
    from = to;
  }
  return kept;
}

/**
 * Sutherland and Hodgman's clipping. d3's own joins the cut ends in turn, so a coast that crosses
 * itself on the cut, as simplified coasts do, swaps land and sea.
 */
export function clipRing(ring: Position[], [[left, top], [right, bottom]]: Box): Position[] {
  const between = keepSide(keepSide(ring, 0, left, 1), 0, right, -1);
  return keepSide(keepSide(between, 1, top, 1), 1, bottom, -1);
}
