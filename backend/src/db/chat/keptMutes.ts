import type { Db } from '../database';
import type { Tables } from '../tables';

export const insertKeptMute = (tx: Db, mute: Tables['keptMutes']) =>
  tx.insertInto('keptMutes').values(mute).execute();

export const listKeptMutes = (tx: Db) => tx.selectFrom('keptMutes').selectAll().execute();

export const deleteKeptMute = (tx: Db, hashKey: string) =>
  tx.deleteFrom('keptMutes').where('hashKey', '=', hashKey).execute();

export const deleteMutesEndedBy = (db: Db, time: string) =>
  db.deleteFrom('keptMutes').where('mutedUntil', '<=', time).execute();
