import { z } from 'zod/v3';

import { type CommunicationCard, communicationCardSchema } from '../schemas/communicationCard';
import { type Companion, companionSchema } from '../schemas/companion';
import { type DailyMission, dailyMissionSchema } from '../schemas/dailyMission';
import { type FavoritePerson, favoritePersonSchema } from '../schemas/favoritePerson';
import { type FriendsActivity, friendsActivitySchema } from '../schemas/friendsActivity';
import { type GalleryPhoto, galleryPhotoSchema } from '../schemas/galleryPhoto';
import { type MoodEntry, moodEntrySchema } from '../schemas/moodEntry';
import { type PendingDeletion, pendingDeletionSchema } from '../schemas/pendingDeletion';
import { type PracticeLog, practiceLogSchema } from '../schemas/practiceLog';
import { type SavedPhrase, savedPhraseSchema } from '../schemas/savedPhrase';
import { type Screener, screenerSchema } from '../schemas/screener';
import { type SelfCheck, selfCheckSchema } from '../schemas/selfCheck';
import { type Settings, settingsSchema } from '../schemas/settings';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { Database, type ReadProblem } from './database';
import { createFieldsRepository, type FieldsRepository } from './fieldsRepository';
import { createListRepository, type ListRepository } from './listRepository';
import { createLogRepository, type LogRepository } from './logRepository';
import { createValueRepository, type ValueRepository } from './valueRepository';

const PENDING_DELETION_KEY = 'pendingDeletion';

export interface Repositories {
  firstRunCompleted: ValueRepository<true>;
  settings: FieldsRepository<Settings>;
  companion: FieldsRepository<Companion>;
  favoritePerson: ValueRepository<FavoritePerson>;
  /** Derived from `practiceLogs`, so that the theme list does not read the log. */
  seenSituationIds: ValueRepository<string[]>;
  friendsActivity: ValueRepository<FriendsActivity>;
  pendingDeletion: ValueRepository<PendingDeletion>;
  galleryPhotos: ListRepository<GalleryPhoto>;
  communicationCards: ListRepository<CommunicationCard>;
  savedPhrases: ListRepository<SavedPhrase>;
  practiceLogs: LogRepository<PracticeLog>;
  selfChecks: LogRepository<SelfCheck>;
  dailyMissions: LogRepository<DailyMission>;
  moodEntries: LogRepository<MoodEntry>;
  screeners: LogRepository<Screener>;
  /** Removes everything but `pendingDeletion`. These repositories refuse writes afterwards. */
  eraseAndClose(): Promise<void>;
}

export function createRepositories(
  storage: KeyValueStorage,
  reportProblem: (problem: ReadProblem) => void,
): Repositories {
  const database = new Database(storage, reportProblem);

  function createList<Item extends { id: string }>(
    key: string,
    schema: z.ZodType<Item>,
  ): ListRepository<Item> {
    return createListRepository(database, key, { schema, identityField: 'id' });
  }

  function createLog<Item extends { id: string; date: string }>(
    name: string,
    schema: z.ZodType<Item>,
  ): LogRepository<Item> {
    return createLogRepository(database, name, { schema, identityField: 'id' });
  }

  return {
    firstRunCompleted: createValueRepository(database, 'firstRunCompleted', z.literal(true)),
    settings: createFieldsRepository(database, 'settings', settingsSchema),
    companion: createFieldsRepository(database, 'companion', companionSchema),
    favoritePerson: createValueRepository(database, 'favoritePerson', favoritePersonSchema),
    seenSituationIds: createValueRepository(database, 'seenSituationIds', z.array(z.string())),
    friendsActivity: createValueRepository(database, 'friendsActivity', friendsActivitySchema),
    pendingDeletion: createValueRepository(database, PENDING_DELETION_KEY, pendingDeletionSchema),
    galleryPhotos: createList('galleryPhotos', galleryPhotoSchema),
    communicationCards: createList('communicationCards', communicationCardSchema),
    savedPhrases: createList('savedPhrases', savedPhraseSchema),
    practiceLogs: createLog('practiceLogs', practiceLogSchema),
    selfChecks: createLog('selfChecks', selfCheckSchema),
    moodEntries: createLog('moodEntries', moodEntrySchema),
    screeners: createLog('screeners', screenerSchema),
    dailyMissions: createLogRepository(database, 'dailyMissions', {
      schema: dailyMissionSchema,
      identityField: 'date',
    }),
    eraseAndClose: () => database.eraseAndClose([PENDING_DELETION_KEY]),
  };
}
