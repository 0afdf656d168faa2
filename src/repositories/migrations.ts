/**
 * Converts the data of the record kinds that it names to the next format version. Each function is
 * pure, and receives an unvalidated value, or an array of some of the records of a list or log.
 */
export type Migration = Partial<Record<string, (data: unknown) => unknown>>;

/** The migration at index `n` converts format `n + 1`, in stored values and in the export file. */
const MIGRATIONS: readonly Migration[] = [
  // Format 2 adds record kinds, optional fields and nullable fields, so format 1 data is valid in it.
  {},
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts `data` of the record kind `kindName` from format `version` to the latest format. */
export function migrateData(
  kindName: string,
  data: unknown,
  version: number,
  migrations = MIGRATIONS,
): unknown {
  return migrations.slice(version - 1).reduce((current, migration) => {
    const convertData = migration[kindName];
    return convertData ? convertData(current) : current;
  }, data);
}
