import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readReport } from '../metar/readReport';

const read = (groups: string) => readReport(`METAR TEST 061200Z ${groups}`);

describe('the sky', () => {
  it.each([
    ['FEW030', 19],
    ['SCT030', 44],
    ['BKN030', 75],
    ['OVC030', 100],
    ['0250 FZFG VV001', 100],
    ['FG VV///', 100],
    ['FEW010 BKN020CB SCT100', 75],
    ['FEW010 FEW020 SCT030 SCT040 OVC250', 100],
    ['BKN///', 75],
    ['FEW020CBOVC080', 100],
    ['BKN009///', 75],
    ['FEW030 TEMPO OVC005', 19],
    ['SCT030 BECMG BKN010', 44],
    ['FEW030 RMK OVC MTNS BKN040', 19],
    ['FEW030 10/02 Q1015 BLU+ 27010KT 9999 OVC008', 19],
    ['9999 10/02 Q1015', null],
    ['AUTO ////// 10/02', null],
    ['9999 10/02 BECMG NSC', null],
  ])('%s is %s percent', (groups, cover) => {
    expect(read(groups).cloudCover).toBe(cover);
  });

  it.each(['SKC', 'CLR', 'NCD', 'NSC', 'CAVOK'])('%s is clear, and keeps its code', code => {
    expect(read(code)).toMatchObject({ cloudCover: 0, clearCode: code, layers: [] });
  });

  it('gives bases in metres', () => {
    expect(read('FEW020 OVC///').layers).toEqual([
      { cover: 'FEW', base: 610 },
      { cover: 'OVC', base: null },
    ]);
  });

  it("does not take a station's id for a group", () => {
    expect(readReport('METAR SKCO 061200Z 9999').cloudCover).toBeNull();
    expect(readReport('SPECI COR FZRA 061200Z 9999').weather).toEqual([]);
  });
});

it.each([
  ['27010KT', { windSpeed: 5.1, windGust: null, windDirection: 270 }],
  ['09008G15MPS', { windSpeed: 8, windGust: 15, windDirection: 90 }],
  ['VRB02KT', { windSpeed: 1, windDirection: null }],
  ['00000KT', { windSpeed: 0, windDirection: null }],
  ['/////KT', { windSpeed: null, windDirection: null }],
  ['0250 R25/0600N', { visibility: 250, visibilityIsMinimum: false }],
  ['9999', { visibility: 10_000, visibilityIsMinimum: true }],
  ['CAVOK', { visibility: 10_000, visibilityIsMinimum: true }],
  ['10SM', { visibility: 16_093, visibilityIsMinimum: true }],
  ['1 1/2SM', { visibility: 2414, visibilityIsMinimum: false }],
  ['M1/4SM', { visibility: 402 }],
  ['1/0SM', { visibility: null }],
  ['////', { visibility: null }],
  ['M03/M09', { temp: -3, dewPoint: -9 }],
  ['M00/', { temp: 0, dewPoint: null }],
  ['1/4SM SN FZFG', { cloudCover: null, visibility: 402, weather: ['SN', 'FZFG'] }],
  ['1/2SM FU CLR', { cloudCover: 0, visibility: 805, weather: ['FU'] }],
  ['0600 DS NSC', { cloudCover: 0, visibility: 600, weather: ['DS'] }],
  ['2000DU BKN030', { cloudCover: 75, visibility: 2000, weather: ['DU'] }],
  ['2600NDV 1500SE', { visibility: 2600, weather: [] }],
  ['+SNBLSN -VCTSRA TSSHRA', { weather: ['+SNBLSN', '-VCTSRA', 'TSSHRA'] }],
  ['-RA TE MPO TL0800 3000 TSRA', { weather: ['-RA'] }],
  ['-SHRA BR VCTS RERA TEMPO +TSRA', { weather: ['-SHRA', 'BR', 'VCTS'] }],
])('reads %s', (groups, expected) => {
  expect(read(groups)).toMatchObject(expected);
});

it('never throws, and gives only finite numbers', () => {
  const group = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(FEW|OVC|VV|M|P|VRB|\d|\/|G){1,8}(KT|SM|MPS|CB)?$/),
    fc.constantFrom('METAR', 'RMK', 'CAVOK', '0/0SM', '1', 'constructor')
  );
  fc.assert(
    fc.property(fc.array(group, { maxLength: 20 }), groups => {
      const report = readReport(groups.join(' '));
      expect(JSON.parse(JSON.stringify(report))).toEqual(report);
      expect([null, 0, 19, 44, 75, 100]).toContain(report.cloudCover);
    }),
    { seed: 1, numRuns: 2000 }
  );
});
