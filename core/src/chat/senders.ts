import { nameKey } from '../schemas';
import type { BlockedPerson, Message } from './schemas';

/** The id that blocks a message's sender, whether or not their account still exists. */
export const blockIdOf = (message: Message): string | null =>
  message.senderId ?? message.deletedSenderId;

/** A short tag, by id, for each of the people who share their name with another of them. */
export function tagNamesakes(people: BlockedPerson[]): Map<string, string> {
  const idsByName = new Map<string, string[]>();
  for (const [id, name] of new Map(people.map(person => [person.id, person.displayName]))) {
    const key = nameKey(name);
    idsByName.set(key, [...(idsByName.get(key) ?? []), id]);
  }
  const namesakes = [...idsByName.values()].filter(ids => ids.length > 1).flat();
  return new Map(namesakes.map(id => [id, `#${id.slice(-4).toUpperCase()}`]));
}
