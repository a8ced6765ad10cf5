import type { Caution } from '../schemas';

// VC is "in the vicinity", and MI, BC and PR are fog that leaves the sky open.
export const isFog = (group: string) => /FG/.test(group) && !/VC|MI|BC|PR/.test(group);

// DR and BL are snow that the wind lifts from the ground.
export const isFalling = (group: string) =>
  !/^[+-]?(VC|RE|DR|BL)/.test(group) && /DZ|RA|SN|SG|PL|GR|GS|UP/.test(group);

/** The cautions that one present-weather group, such as -SHRA or FZFG, calls for. */
export function cautionsOfGroup(group: string): Caution[] {
  const codes: string[] = group.match(/[A-Z]{2}/g) ?? [];
  const has = (...wanted: string[]) => wanted.some(code => codes.includes(code));
  const raised: [Caution, boolean][] = [
    // Storms and showers in the station's vicinity may be over the site.
    ['thunder', has('TS')],
    ['rain', isFalling(group) || has('SH')],
    ['fog', isFog(group)],
    ['smoke', has('FU', 'VA')],
    ['dust', has('DU', 'SA', 'DS', 'SS') && !has('DR')],
  ];
  return raised.filter(([, applies]) => applies).map(([caution]) => caution);
}
