import { z } from 'zod/v3';

import { CONVERSATION_MAX_COUNT } from '../constants/conversationLimits';
import { GALLERY_PHOTO_MAX_COUNT } from '../constants/limits';
import { getScriptTexts } from '../domain/conversations/script';
import { createPhraseId } from '../domain/practice/phrases';
import { isPlanEmpty } from '../domain/safetyPlan/safetyPlan';
import { rescoreScreener } from '../domain/screeners/screeners';
import { deriveTopThemes } from '../domain/selfCheck/selfCheck';
import {
  joinFields,
  joinIds,
  keepLatestEdit,
  keepNewerOrBoth,
  keepPreferred,
  keepStored,
} from '../domain/userData/mergeRules';
import {
  canReplaceCompanion,
  mergeCompanions,
  mergeFavoritePeople,
  mergeSettings,
  resolveMissionConflict,
  resolvePhraseConflict,
} from '../domain/userData/restore';
import { describeCompanion, describeFavoritePerson, describeSettings } from '../i18n/describeValue';
import { appLockSchema, lockResetSchema } from '../schemas/appLock';
import { describeSafetyPlan } from '../i18n/formatSafetyPlan';
import { describeAboutMe, getAboutMeContent } from '../i18n/formatAboutMe';
import { aboutMeSchema } from '../schemas/aboutMe';
import { communicationCardSchema } from '../schemas/communicationCard';
import { companionSchema } from '../schemas/companion';
import { themeIdSchema } from '../schemas/content';
import { conversationSchema } from '../schemas/conversation';
import { dailyMissionSchema } from '../schemas/dailyMission';
import { idSchema, instantSchema } from '../schemas/datedRecord';
import { diaryTagSchema } from '../schemas/diaryTag';
import { favoritePersonSchema } from '../schemas/favoritePerson';
import { friendPictureSchema } from '../schemas/friendPicture';
import { friendsActivitySchema } from '../schemas/friendsActivity';
import { galleryPhotoSchema } from '../schemas/galleryPhoto';
import { moodEntrySchema } from '../schemas/moodEntry';
import { ownPhraseSchema } from '../schemas/ownPhrase';
import { pendingDeletionSchema } from '../schemas/pendingDeletion';
import { practiceLogSchema } from '../schemas/practiceLog';
import { agendaSchema, reportOptionsSchema } from '../schemas/report';
import { reviewMarkSchema } from '../schemas/reviewMark';
import { safetyPlanSchema } from '../schemas/safetyPlan';
import { savedPhraseSchema } from '../schemas/savedPhrase';
import { screenerSchema } from '../schemas/screener';
import { selfCheckAttemptSchema, selfCheckSchema } from '../schemas/selfCheck';
import { settingsSchema } from '../schemas/settings';
import { defineFields, defineList, defineLog, defineMovableLog, defineValue } from './defineKind';

/**
 * Everything that the app stores. A row gives a kind its repository and, unless `section` is null,
 * its part of the export file and of the restore review, which follows the order of the rows.
 */
export const RECORD_KINDS = {
  // Profile.
  settings: defineFields({
    schema: settingsSchema,
    section: {
      label: 'userData.sections.settings',
      mergeRule: mergeSettings,
      describeValue: describeSettings,
    },
  }),
  companion: defineFields({
    schema: companionSchema,
    section: {
      label: 'userData.sections.companion',
      mergeRule: mergeCompanions,
      describeValue: describeCompanion,
      isPlaceholder: canReplaceCompanion,
    },
  }),

  // Crisis.
  favoritePerson: defineValue({
    schema: favoritePersonSchema,
    section: {
      label: 'userData.sections.favoritePerson',
      mergeRule: mergeFavoritePeople,
      describeValue: describeFavoritePerson,
      localFields: { photoId: null },
    },
  }),
  safetyPlan: defineValue({
    schema: safetyPlanSchema,
    section: {
      label: 'safetyPlan.title',
      mergeRule: keepPreferred,
      describeValue: describeSafetyPlan,
      isEmpty: isPlanEmpty,
    },
  }),

  // Cards.
  communicationCards: defineList({
    schema: communicationCardSchema,
    maxCount: 1000,
    section: {
      label: 'userData.sections.communicationCards',
      mergeRule: keepNewerOrBoth,
      getContentKey: ({ text }) => text,
      getText: ({ text }) => text,
    },
  }),
  pinnedCardIds: defineValue({
    schema: z.array(z.string()),
    section: { label: 'cards.pinned.title', mergeRule: joinIds, describeValue: null },
  }),

  // Phrases, conversations and consultations.
  savedPhrases: defineList({
    schema: savedPhraseSchema,
    maxCount: 3000,
    section: {
      label: 'userData.sections.savedPhrases',
      mergeRule: resolvePhraseConflict,
      getMatchKey: createPhraseId,
      getContentKey: (phrase) => `${createPhraseId(phrase)} ${phrase.customText ?? ''}`,
      getText: ({ customText }) => customText,
    },
  }),
  ownPhrases: defineList({
    schema: ownPhraseSchema,
    maxCount: 500,
    section: {
      label: 'phrases.own.section',
      mergeRule: keepNewerOrBoth,
      getContentKey: ({ customText }) => customText,
      getText: ({ customText }) => customText,
    },
  }),
  phraseOrder: defineValue({
    schema: z.array(idSchema),
    section: { label: 'phrases.order.section', mergeRule: joinIds, describeValue: null },
  }),
  aboutMe: defineValue({
    schema: aboutMeSchema,
    section: {
      label: 'aboutMe.title',
      mergeRule: keepPreferred,
      describeValue: describeAboutMe,
      isEmpty: (aboutMe) => getAboutMeContent(aboutMe) === null,
    },
  }),
  agenda: defineValue({
    schema: agendaSchema,
    section: { label: 'report.sections.agenda', mergeRule: joinIds, describeValue: null },
  }),
  reportOptions: defineFields({
    schema: reportOptionsSchema,
    section: { label: 'report.optionsSection', mergeRule: joinFields, describeValue: null },
  }),
  conversations: defineList({
    schema: conversationSchema,
    maxCount: CONVERSATION_MAX_COUNT,
    section: {
      label: 'conversations.sections.conversations',
      mergeRule: keepNewerOrBoth,
      getText: (conversation) => [conversation.title, ...getScriptTexts(conversation)].join('\n'),
    },
  }),
  pinnedConversationId: defineValue({
    schema: idSchema,
    section: {
      label: 'conversations.sections.pinned',
      mergeRule: keepPreferred,
      describeValue: null,
    },
  }),

  // Diary.
  moodEntries: defineMovableLog({
    schema: moodEntrySchema,
    maxCount: 1000,
    section: {
      label: 'userData.sections.moodEntries',
      mergeRule: keepLatestEdit,
      getText: ({ note }) => note ?? null,
    },
  }),
  diaryTags: defineList({
    schema: diaryTagSchema,
    maxCount: 500,
    section: {
      label: 'userData.sections.diaryTags',
      mergeRule: keepLatestEdit,
      getText: ({ name }) => name,
    },
  }),

  // Questionnaires and missions.
  screeners: defineLog({
    schema: screenerSchema.transform(rescoreScreener),
    identityField: 'id',
    maxCount: 1000,
    section: { label: 'userData.sections.screeners', mergeRule: keepLatestEdit },
  }),
  selfChecks: defineLog({
    schema: selfCheckSchema.transform(deriveTopThemes),
    identityField: 'id',
    maxCount: 1000,
    section: { label: 'userData.sections.selfChecks', mergeRule: keepStored },
  }),
  selfCheckAttempt: defineValue({ schema: selfCheckAttemptSchema, section: null }),
  dailyMissions: defineLog({
    schema: dailyMissionSchema,
    identityField: 'date',
    maxCount: 100,
    section: {
      label: 'userData.sections.dailyMissions',
      mergeRule: resolveMissionConflict,
      getText: ({ customText }) => customText,
    },
  }),

  // Practice.
  practiceLogs: defineLog({
    schema: practiceLogSchema,
    identityField: 'id',
    maxCount: 5000,
    section: { label: 'userData.sections.practiceLogs', mergeRule: keepStored },
  }),
  reviewMarks: defineList({
    schema: reviewMarkSchema,
    maxCount: 1000,
    section: { label: 'practice.review.sectionLabel', mergeRule: keepStored },
  }),
  hiddenThemeIds: defineValue({
    schema: z.array(themeIdSchema),
    section: {
      label: 'practice.visibleThemes.sectionLabel',
      mergeRule: joinIds,
      describeValue: null,
    },
  }),
  /** Derived from `practiceLogs`, so that the theme list does not read the log. */
  seenSituationIds: defineValue({ schema: z.array(z.string()), section: null }),

  // Friends and SOS.
  friendsActivity: defineValue({ schema: friendsActivitySchema, section: null }),
  friendPictures: defineList({
    schema: friendPictureSchema,
    maxCount: 1000,
    section: { label: 'friends.picture.section', mergeRule: keepLatestEdit },
  }),
  galleryPhotos: defineList({
    schema: galleryPhotoSchema,
    maxCount: GALLERY_PHOTO_MAX_COUNT,
    section: null,
  }),

  // The state of this installation.
  appLock: defineValue({ schema: appLockSchema, section: null }),
  lockReset: defineValue({ schema: lockResetSchema, section: null }),
  lockOffered: defineValue({ schema: z.literal(true), section: null }),
  firstRunCompleted: defineValue({ schema: z.literal(true), section: null }),
  lastExportedAt: defineValue({ schema: instantSchema, section: null }),
  pendingDeletion: defineValue({ schema: pendingDeletionSchema, section: null }),
};

export type KindName = keyof typeof RECORD_KINDS;
