import type { CataloguePosition, PlanetName } from '../sky';

export type FixedKind =
  | 'galaxy'
  | 'emission'
  | 'reflection'
  | 'dark'
  | 'remnant'
  | 'planetary'
  | 'globular'
  | 'open'
  | 'stars'
  | 'pattern'
  | 'milky-way';

/** What it is looked at with. 'instrument' is binoculars or a telescope, and the eye as well. */
export type Purpose = 'eye' | 'instrument' | 'camera';

interface Described {
  /** What it is starred as, so it never changes. */
  id: string;
  /** "M42", "Jupiter", "Omega Centauri". */
  name: string;
  /** What a Messier object is also called. */
  nickname: string | null;
  /** Catalogue numbers and further names, for the search. */
  otherNames: string[];
  /** The least that shows it well. */
  gear: 'eye' | 'binoculars' | 'telescope' | 'camera';
  /** How much it rewards each purpose at its best: 5 is a showpiece, and 0 is nothing to see. */
  appeal: Record<Purpose, number>;
  /** How to know it by eye. */
  hint: string | null;
}

export interface FixedTarget extends Described, CataloguePosition {
  kind: FixedKind;
  /** What a picture of it is really of: the Pleiades' is of the dust around them. */
  picturedAs: FixedKind;
  constellation: string | null;
  magnitude: number | null;
  /** Arcminutes. */
  length: number | null;
  /** The brightest sky, in mag/arcsec², that it still shows against. */
  brightestSky: Record<'eye' | 'instrument', number>;
}

export interface PlanetTarget extends Described {
  kind: 'planet';
  id: PlanetName;
}

export interface MoonTarget extends Described {
  kind: 'moon';
}

export type Target = FixedTarget | PlanetTarget | MoonTarget;
export type TargetKind = Target['kind'];

export const isFixed = (target: Target): target is FixedTarget =>
  target.kind !== 'planet' && target.kind !== 'moon';

/** The Moon and the planets that need no telescope: moonlight and thin cloud hardly harm them. */
export const isBrightBody = (target: Target): boolean => !isFixed(target) && target.appeal.eye > 0;
