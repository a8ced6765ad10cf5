import { GLOSSARY } from '../glossary';

test('no explanation gives a figure in one system of units', () => {
  const withUnits = Object.values(GLOSSARY).filter(([, words]) =>
    /\d\s?(km|m|mm|m\/s|°[CF]|mi|mph|ft|metres|miles|feet)\b/.test(words)
  );
  expect(withUnits).toEqual([]);
});
