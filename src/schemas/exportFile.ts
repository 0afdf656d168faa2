import { z } from 'zod/v3';

import { communicationCardSchema } from './communicationCard';
import { companionSchema } from './companion';
import { dailyMissionSchema } from './dailyMission';
import { favoritePersonSchema } from './favoritePerson';
import { moodEntrySchema } from './moodEntry';
import { practiceLogSchema } from './practiceLog';
import { savedPhraseSchema } from './savedPhrase';
import { screenerSchema } from './screener';
import { selfCheckSchema } from './selfCheck';
import { settingsSchema } from './settings';

export const EXPORT_FORMAT = 'ao-lado-export';
export const EXPORT_VERSION = 1;
export const EXPORT_MAX_SIZE_MB = 50;
export const EXPORT_MAX_SIZE_BYTES = EXPORT_MAX_SIZE_MB * 1_000_000;

/** The sections that are lists of records, in display order. */
export const RECORD_SECTIONS = [
  'moodEntries',
  'screeners',
  'dailyMissions',
  'practiceLogs',
  'selfChecks',
  'savedPhrases',
  'communicationCards',
] as const;

const userDataSchema = z.object({
  settings: settingsSchema.partial(),
  companion: companionSchema.partial(),
  favoritePerson: favoritePersonSchema.omit({ photoId: true }).nullable(),
  communicationCards: communicationCardSchema.array(),
  savedPhrases: savedPhraseSchema.array(),
  selfChecks: selfCheckSchema.array(),
  screeners: screenerSchema.array(),
  dailyMissions: dailyMissionSchema.array(),
  moodEntries: moodEntrySchema.array(),
  practiceLogs: practiceLogSchema.array(),
});

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.string().datetime(),
  /** False when the phone held data that could not be read, and that the file therefore lacks. */
  isComplete: z.boolean(),
  data: userDataSchema,
});

export type UserData = z.infer<typeof userDataSchema>;
export type ExportFile = z.infer<typeof exportFileSchema>;
