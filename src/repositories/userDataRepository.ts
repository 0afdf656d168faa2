import { listSeenIds } from '../domain/practice/practice';
import type { UserData } from '../schemas/exportFile';
import type { Repositories } from './createRepositories';
import { DAMAGED_KEY_PREFIX, type ReadProblem } from './database';
import { RECORD_KINDS } from './recordKinds';
import type { Section } from './sections/section';

function listSections(): [string, Section][] {
  return Object.entries(RECORD_KINDS).flatMap(([name, kind]): [string, Section][] => {
    const section = kind.createSection(name);
    return section ? [[name, section]] : [];
  });
}

/** Reads everything that an export holds. `problem` says why `data` lacks something, or is null. */
export async function readUserData(
  repositories: Repositories,
): Promise<{ data: Record<string, unknown>; problem: ReadProblem | null }> {
  let problem: ReadProblem | null = null;
  const database = repositories.database.createView((reported) => {
    if (problem !== 'newer_format') problem = reported;
  });
  if ((await database.listKeys(DAMAGED_KEY_PREFIX)).length > 0) database.reportProblem('damaged');

  const data: Record<string, unknown> = {};
  for (const [name, section] of listSections()) {
    const chunks: unknown[] = [];
    await section.readData(database, (chunk) => chunks.push(chunk));
    data[name] = section.isList ? chunks.flat() : chunks[0];
  }
  return { data, problem };
}

/** Each write is idempotent, so repeating an interrupted merge completes it. */
export async function mergeUserData(
  repositories: Repositories,
  data: Record<string, unknown> & Partial<UserData>,
  { isFirstRun }: { isFirstRun: boolean },
): Promise<void> {
  for (const [name, section] of listSections()) {
    if (data[name] === undefined) continue;
    const content = section.createContent();
    content.addData(data[name]);
    const plan = await content.planMerge(repositories.database, isFirstRun);
    await plan?.applyPlan(plan.choice?.defaultSource ?? 'phone', () => undefined);
  }
  if (data.practiceLogs?.length) {
    const loggedIds = listSeenIds(await repositories.practiceLogs.readAll());
    await repositories.seenSituationIds.updateValue((stored) => [
      ...new Set([...(stored ?? []), ...loggedIds]),
    ]);
  }
  // Written last, so that an interrupted restore returns to the welcome, which offers it again.
  if (isFirstRun) await repositories.firstRunCompleted.updateValue(() => true);
}
