/**
 * The app's mark, in a 100-unit square: the pole star inside one star trail, which doubles as the
 * dial of a score, above a ridge. Shapes are bare paths, so SVG and Android's vectors share them.
 */

const CENTRE = 50;

const figure = (value: number) => Number(value.toFixed(2));

function polar(radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${figure(CENTRE + radius * Math.sin(angle))} ${figure(CENTRE - radius * Math.cos(angle))}`;
}

/** Four long spikes with four short ones between them, like a compass rose. */
export function starPath(reach: number): string {
  const corners = Array.from({ length: 16 }, (_, corner) => {
    const share = corner % 2 === 1 ? 0.27 : corner % 4 === 0 ? 1 : 0.55;
    return polar(reach * share, corner * 22.5);
  });
  return `M${corners.join('L')}Z`;
}

/** A clockwise arc that swells from a point at `from` to a round head at `to`. */
export function trailPath(radius: number, from: number, to: number, headWidth: number): string {
  const steps = Math.ceil((to - from) / 3);
  const edge = (side: number) =>
    Array.from({ length: steps + 1 }, (_, step) =>
      polar(
        radius + (side * headWidth * (step / steps) ** 0.8) / 2,
        from + ((to - from) * step) / steps
      )
    );
  const head = `A${headWidth / 2} ${headWidth / 2} 0 0 1 `;
  return `M${edge(1).join('L')}${head}${edge(-1).reverse().join('L')}Z`;
}

/** The mark in one colour, for the places that allow no more. It fills 88 of the 100 units. */
export const GLYPH = starPath(28) + trailPath(39.5, -170, 125, 9);

/** At 24 pixels or fewer the trail reads as a spinner, so the star stands alone. */
export const SMALL_GLYPH = starPath(48);

export const RIDGES = {
  far: 'M-30 86L-12 77L2 82L14 75.5L21 80L27 78L42 86L58 81L66 83L79 73.5L86 78.5L91 77L104 84L116 79L130 85V130H-30Z',
  near: 'M-30 92L-10 86L6 90L22 85.5L37 91L50 93L66 88.5L76 91L92 85L110 91L130 88V130H-30Z',
};
