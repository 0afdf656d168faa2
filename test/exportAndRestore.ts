import { createFakeStorage } from '../dev/fakes/fakeStorage';
import { restoreUserData } from '../dev/seeds/userData';
import { createRepositories, type Repositories } from '../src/repositories/createRepositories';
import { createExportText, parseExportFile } from '../src/repositories/exportFile';

export function createEmptyRepositories() {
  return createRepositories(createFakeStorage(), () => undefined);
}

/** Returns the sections of the file that `repositories` would export. */
export async function readExportedData({ database }: Repositories) {
  const { text } = await createExportText(database, new Date());
  return (await parseExportFile(text)).data;
}

/** Restores the export of `source` into `target`, with the default selections, and returns `target`. */
export async function exportAndRestore(source: Repositories, target = createEmptyRepositories()) {
  await restoreUserData(target, await readExportedData(source), { isFirstRun: false });
  return target;
}
