import { completeCompanion } from '../domain/companion/companion';
import {
  alignPhraseIds,
  canReplaceCompanion,
  resolveMissionConflict,
  resolvePhraseConflict,
  selectNewCards,
} from '../domain/userData/restore';
import type { UserData } from '../schemas/exportFile';
import type { PracticeLog } from '../schemas/practiceLog';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createRepositories, type Repositories } from './createRepositories';
import { DAMAGED_KEY_PREFIX, Database, type ReadProblem } from './database';

interface UserDataSnapshot {
  data: UserData;
  /** Why `data` lacks something that the phone holds, or null. */
  problem: ReadProblem | null;
}

/** Reads everything that an export holds. Rejects when a read fails. */
export async function readUserData(storage: KeyValueStorage): Promise<UserDataSnapshot> {
  let problem: ReadProblem | null = null;
  const reportProblem = (reported: ReadProblem): void => {
    if (problem !== 'newer_format') problem = reported;
  };
  const repositories = createRepositories(storage, reportProblem);

  const damagedKeys = await new Database(storage, reportProblem).listKeys(DAMAGED_KEY_PREFIX);
  if (damagedKeys.length > 0) reportProblem('damaged');

  const person = await repositories.favoritePerson.readValue();
  const data: UserData = {
    settings: await repositories.settings.readFields(),
    companion: await repositories.companion.readFields(),
    favoritePerson: person && { name: person.name, phone: person.phone },
    communicationCards: await repositories.communicationCards.readAll(),
    savedPhrases: await repositories.savedPhrases.readAll(),
    selfChecks: await repositories.selfChecks.readAll(),
    screeners: await repositories.screeners.readAll(),
    dailyMissions: await repositories.dailyMissions.readAll(),
    moodEntries: await repositories.moodEntries.readAll(),
    practiceLogs: await repositories.practiceLogs.readAll(),
  };
  return { data, problem };
}

async function mergePracticeLogs(
  { practiceLogs, seenSituationIds }: Repositories,
  logs: PracticeLog[],
): Promise<void> {
  if (logs.length === 0) return;
  // Without stored ids, the phone's own log is the only record of what it has seen.
  const phoneLogs = (await seenSituationIds.readValue()) ? [] : await practiceLogs.readAll();
  await practiceLogs.mergeRecords(logs);
  const loggedIds = [...phoneLogs, ...logs].map(({ situationId }) => situationId);
  await seenSituationIds.updateValue((stored) => [...new Set([...(stored ?? []), ...loggedIds])]);
}

async function mergePreferences(
  repositories: Repositories,
  { settings, companion, favoritePerson }: UserData,
  isFirstRun: boolean,
): Promise<void> {
  if (isFirstRun) await repositories.settings.writeFields(settings);
  else await repositories.settings.writeUnset(settings);

  const isCompanionUnset =
    isFirstRun || canReplaceCompanion(await repositories.companion.readFields(), companion);
  if (isCompanionUnset && Object.keys(companion).length > 0) {
    await repositories.companion.writeFields(completeCompanion(companion));
  }

  if (favoritePerson) {
    await repositories.favoritePerson.updateValue((stored) =>
      stored && !isFirstRun ? stored : { ...favoritePerson, photoId: null },
    );
  }
}

/** Each write is idempotent, so repeating an interrupted merge completes it. */
export async function mergeUserData(
  repositories: Repositories,
  data: UserData,
  { isFirstRun }: { isFirstRun: boolean },
): Promise<void> {
  const { communicationCards, savedPhrases } = repositories;

  await repositories.moodEntries.mergeRecords(data.moodEntries);
  await repositories.screeners.mergeRecords(data.screeners);
  await repositories.dailyMissions.mergeRecords(data.dailyMissions, resolveMissionConflict);
  await repositories.selfChecks.mergeRecords(data.selfChecks);
  await mergePracticeLogs(repositories, data.practiceLogs);
  await savedPhrases.mergeRecords(
    alignPhraseIds(await savedPhrases.readAll(), data.savedPhrases),
    resolvePhraseConflict,
  );
  await communicationCards.mergeRecords(
    selectNewCards(await communicationCards.readAll(), data.communicationCards),
  );
  await mergePreferences(repositories, data, isFirstRun);
  // Written last, so that an interrupted restore returns to the welcome, which offers it again.
  if (isFirstRun) await repositories.firstRunCompleted.updateValue(() => true);
}
