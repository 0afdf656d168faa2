import type { KeyValueStorage } from '../services/keyValueStorage';
import { Database, type ReadProblem } from './database';
import { type KindName, RECORD_KINDS } from './recordKinds';

type KindRepositories = {
  [Name in KindName]: ReturnType<(typeof RECORD_KINDS)[Name]['createRepository']>;
};

/** One repository for each row of `RECORD_KINDS`, and the database that they share. */
export interface Repositories extends KindRepositories {
  database: Database;
}

export function createRepositories(
  storage: KeyValueStorage,
  reportProblem: (problem: ReadProblem) => void,
): Repositories {
  return bindRepositories(new Database(storage, reportProblem));
}

/** Returns the repositories of `database`, which can be a view with its own problem handler. */
export function bindRepositories(database: Database): Repositories {
  const entries = Object.entries(RECORD_KINDS).map(([name, kind]) => [
    name,
    kind.createRepository(database, name),
  ]);
  // `Object.fromEntries` cannot express that each name has the repository of its own row.
  return { ...(Object.fromEntries(entries) as KindRepositories), database };
}
