import {
  ABOUT_ME_FIELD_MAX_LENGTHS,
  ABOUT_ME_FIELDS,
  ABOUT_ME_TOPICS,
  STATEMENT_MAX_COUNTS,
  STATEMENT_MAX_LENGTH,
} from '../../src/constants/consultationLimits';
import { analyzePatterns } from '../../src/domain/diary/patterns';
import { listTags } from '../../src/domain/diary/tags';
import type { NoteEntry, ReportData } from '../../src/domain/report/report';
import { listSuggestedStatements } from '../../src/i18n/formatAboutMe';
import { type AboutMe, EMPTY_ABOUT_ME } from '../../src/schemas/aboutMe';
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from '../../src/schemas/report';
import type { AppContext } from '../prepareApp';
import { createMoodEntry, createResult, createTaggedEntries, SAMPLE_TODAY } from './sampleDiary';
import { seedReviewMarks } from './seedPractice';

export const ABOUT_ME: AboutMe = {
  name: 'Maria Aparecida Lima',
  allergies: 'Látex e amendoim',
  medication: 'Um comprimido para dormir, às 22h. A receita está na bolsa.',
  contact: 'Mari, irmã, (11) 98765-4321',
  mentionsAutism: false,
  communication: listSuggestedStatements('communication').slice(1, 4),
  senses: [...listSuggestedStatements('senses').slice(0, 1), 'Ventilador no rosto me atrapalha.'],
  touch: listSuggestedStatements('touch').slice(0, 2),
  pain: listSuggestedStatements('pain').slice(0, 1),
  overload: listSuggestedStatements('overload').slice(2, 5),
  waiting: listSuggestedStatements('waiting').slice(0, 1),
};

export const AGENDA = ['Meu sono', 'Depois de reuniões longas, passo dois dias sem energia'];
const REVIEW_IDS = ['health-002', 'work-001'];

export function createNoteEntry(daysAgo: number, note: string): NoteEntry {
  return { ...createMoodEntry(daysAgo, 3, 2), id: `note-${daysAgo}`, note };
}

const NOTES = [
  createNoteEntry(2, 'A reunião mudou de sala sem aviso.\nFiquei sem fala por meia hora.'),
  createNoteEntry(5, 'Dormi bem depois de caminhar à noite.'),
];

export const ALL_PARTS_OPTIONS: ReportOptions = {
  ...DEFAULT_REPORT_OPTIONS,
  period: 90,
  agenda: true,
  aboutMe: true,
  review: true,
  patterns: true,
  noteIds: ['note-2'],
};

/** Repeats `sample` up to `length` characters. */
export function createFillerText(sample: string, length: number): string {
  return Array.from(sample.repeat(length)).slice(0, length).join('');
}

/** Returns an `AboutMe` value at every limit, whose texts repeat `sample`. */
export function createLargestAboutMe(sample: string): AboutMe {
  const aboutMe = { ...EMPTY_ABOUT_ME, mentionsAutism: true };
  for (const field of ABOUT_ME_FIELDS)
    aboutMe[field] = createFillerText(sample, ABOUT_ME_FIELD_MAX_LENGTHS[field]);
  for (const topic of ABOUT_ME_TOPICS) {
    aboutMe[topic] = Array.from(
      { length: STATEMENT_MAX_COUNTS[topic] },
      (_, index) => `${createFillerText(sample, STATEMENT_MAX_LENGTH - 1)}${index}`,
    );
  }
  return aboutMe;
}

/** Returns the report data of an empty year, overridden by `fields`. */
export function createReportData(fields: Partial<ReportData> = {}): ReportData {
  return {
    firstDate: '2026-01-12',
    lastDate: SAMPLE_TODAY,
    entries: [],
    screeners: [],
    notes: [],
    patterns: [],
    tags: listTags([]),
    agenda: [],
    aboutMe: EMPTY_ABOUT_ME,
    reviewIds: [],
    incompleteSources: [],
    ...fields,
  };
}

/** Returns data for each optional part of the report. */
export function createOptionalData(): Partial<ReportData> {
  const { patterns } = analyzePatterns(createTaggedEntries(90));
  return { patterns, notes: NOTES, agenda: AGENDA, aboutMe: ABOUT_ME, reviewIds: REVIEW_IDS };
}

export function seedAboutMe(aboutMe: AboutMe): (context: AppContext) => Promise<unknown> {
  return ({ repositories }) => repositories.aboutMe.updateValue(() => aboutMe);
}

/** Stores data for each part of the report, without changing the report options. */
export async function seedConsultation(context: AppContext): Promise<void> {
  const { moodEntries, screeners, agenda } = context.repositories;
  await moodEntries.mergeRecords([...createTaggedEntries(90), ...NOTES]);
  await screeners.mergeRecords([createResult(10, 'PHQ9', '110000001')]);
  await agenda.updateValue(() => AGENDA);
  await seedAboutMe(ABOUT_ME)(context);
  await seedReviewMarks(REVIEW_IDS)(context);
}
