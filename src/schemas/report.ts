import { z } from 'zod/v3';

import { AGENDA_ITEM_MAX_LENGTH, REPORT_NOTE_MAX_COUNT } from '../constants/consultationLimits';
import { idSchema } from './datedRecord';
import { createTextSchema } from './text';

/** The items of "Quero falar sobre". A restore joins two lists, so it can exceed the editor's limit. */
export const agendaSchema = z.array(createTextSchema(AGENDA_ITEM_MAX_LENGTH)).max(1000);

export const reportOptionsSchema = z.object({
  period: z.union([z.literal(7), z.literal(30), z.literal(90), z.literal(365)]),
  mood: z.boolean(),
  PHQ9: z.boolean(),
  GAD7: z.boolean(),
  itemNine: z.boolean(),
  nickname: z.boolean(),
  agenda: z.boolean(),
  aboutMe: z.boolean(),
  review: z.boolean(),
  patterns: z.boolean(),
  /** The ids of the diary entries whose notes the user chose. */
  noteIds: z.array(idSchema).max(REPORT_NOTE_MAX_COUNT),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;
export type ReportSwitchName = Exclude<keyof ReportOptions, 'period' | 'noteIds'>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  period: 30,
  mood: true,
  PHQ9: true,
  GAD7: true,
  itemNine: true,
  nickname: false,
  agenda: false,
  aboutMe: false,
  review: false,
  patterns: false,
  noteIds: [],
};
