import { foldName } from '../places/folding';
import { isFixed, type Target } from './target';
import { KIND_WORDS } from './wording';

/** "Messier 042", "M 42" and "m42" all become "m 42", and "galaxies" becomes "galaxy". */
const folded = (text: string) =>
  foldName(text)
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/\b0+(?=\d)/g, '')
    .replace(/^messier (?=\d)/, 'm ')
    .replace(/^the /, '')
    .replace(/\bgalaxies\b/, 'galaxy')
    .replace(/\b(nebula|planet|cluster)[es]\b/, '$1');

const unspaced = (text: string) => text.replace(/ /g, '');

/** What a search reads of a target. */
function wordsOf(target: Target) {
  const names = [target.name, target.nickname ?? target.name, ...target.otherNames].map(folded);
  const kind = folded(KIND_WORDS[target.kind]);
  const constellation = folded((isFixed(target) && target.constellation) || '');
  const list = /^M\d/.test(target.id) ? 'messier' : '';
  return { names, kind, everything: [...names, kind, constellation, list].join(' ') };
}

const knownWords = new WeakMap<Target, ReturnType<typeof wordsOf>>();

/** 0 for a target's very name, more the looser the match, and -1 for no match. */
function distanceOf(target: Target, query: string): number {
  const words = knownWords.get(target) ?? wordsOf(target);
  knownWords.set(target, words);
  const { names, kind, everything } = words;
  // A number stays with the word before it, or M111 would find Melotte 111.
  const holdsEveryWord = (text: string) =>
    query.split(/ (?!\d)/).every(word => ` ${text}`.includes(` ${word}`));
  return [
    names.includes(query) || names.includes(`m ${query}`) || kind === query,
    names.some(name => unspaced(name).startsWith(unspaced(query))),
    names.some(holdsEveryWord),
    holdsEveryWord(everything),
  ].indexOf(true);
}

/** By number, name, kind or constellation. Equally good matches keep their order. */
export function searchTargets<T extends { target: Target }>(
  items: readonly T[],
  typed: string
): T[] {
  const query = folded(typed);
  if (query === '') {
    return typed.trim() === '' ? [...items] : [];
  }
  return items
    .map(item => ({ item, distance: distanceOf(item.target, query) }))
    .filter(({ distance }) => distance >= 0)
    .sort((a, b) => a.distance - b.distance)
    .map(({ item }) => item);
}
