// By the codes that CLDR gives a country's main script, where they are not Unicode's own.
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};

const FURTHER_SCRIPTS: Record<string, string[]> = {
  BA: ['Cyrillic'],
  IL: ['Arabic'],
  IN: ['Bengali', 'Gujarati', 'Gurmukhi', 'Kannada', 'Malayalam', 'Oriya', 'Tamil', 'Telugu'],
  LK: ['Tamil'],
  MD: ['Cyrillic'],
  ME: ['Cyrillic'],
  UZ: ['Cyrillic'],
};

/** Matches a name written as people in a country write. Null where they use Latin letters alone. */
export function ownScriptOf(country: string): RegExp | null {
  const main = new Intl.Locale('und', { region: country }).maximize().script ?? 'Latn';
  const scripts = [...(UNICODE_SCRIPTS[main] ?? [main]), ...(FURTHER_SCRIPTS[country] ?? [])]
    .filter(script => script !== 'Latn')
    .map(script => `\\p{Script_Extensions=${script}}`);
  return scripts.length > 0 ? new RegExp(`^(?=.*\\p{L})[${scripts.join('')}\\P{L}]+$`, 'u') : null;
}
