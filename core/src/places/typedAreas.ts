import type { Gazetteer } from './gazetteer';

/** A region or country as typed after a place's name, and folded. */
export interface TypedArea {
  text: string;
  /** A whole name or code stands for no other: "Virginia" is not West Virginia. */
  isWholeName: boolean;
}

const CODE_LENGTH = 2;

export const typedArea = (gazetteer: Gazetteer, text: string): TypedArea => ({
  text,
  isWholeName: gazetteer.hasArea(text),
});

export function liesIn(gazetteer: Gazetteer, row: number, areas: TypedArea[]): boolean {
  if (areas.length === 0) {
    return true;
  }
  const names = gazetteer.areaNames(row);
  return areas.every(({ text, isWholeName }) =>
    isWholeName
      ? names.includes(`|${text}|`)
      : text.split(' ').every(word => names.includes(`|${word}`) || names.includes(` ${word}`))
  );
}

/**
 * The areas that still bind when no place lies in them all. One that we do not know may be a
 * county, and two letters may be the start of a longer name.
 */
export const bindingAreas = (areas: TypedArea[]): TypedArea[] =>
  areas
    .filter(area => area.isWholeName)
    .map(({ text }) => ({ text, isWholeName: text.length > CODE_LENGTH }));
