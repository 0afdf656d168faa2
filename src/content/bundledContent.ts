import type { z } from 'zod/v3';

import { getThemeId } from '../domain/practice/practice';
import {
  missionSchema,
  presetSchema,
  type Situation,
  situationSchema,
  type Theme,
  THEME_IDS,
  type ThemeId,
  themeSchema,
  type TopicTag,
} from '../schemas/content';
import { conversationTemplateSchema } from '../schemas/conversationTemplate';

/** Returns a getter that loads and validates a bundled JSON array on its first call. */
function createLoader<Item>(schema: z.ZodType<Item>, loadJson: () => unknown): () => Item[] {
  let items: Item[] | undefined;
  return () => (items ??= schema.array().parse(loadJson()));
}

function createSituationLoader(loadJson: () => unknown): () => Situation[] {
  return createLoader(situationSchema, loadJson);
}

const SITUATION_LOADERS: Record<ThemeId, () => Situation[]> = {
  street: createSituationLoader(() => require('../../content/situations/street.json')),
  friends: createSituationLoader(() => require('../../content/situations/friends.json')),
  work: createSituationLoader(() => require('../../content/situations/work.json')),
  college: createSituationLoader(() => require('../../content/situations/college.json')),
  family: createSituationLoader(() => require('../../content/situations/family.json')),
  phone: createSituationLoader(() => require('../../content/situations/phone.json')),
  health: createSituationLoader(() => require('../../content/situations/health.json')),
  money: createSituationLoader(() => require('../../content/situations/money.json')),
  noise: createSituationLoader(() => require('../../content/situations/noise.json')),
  setbacks: createSituationLoader(() => require('../../content/situations/setbacks.json')),
  dating: createSituationLoader(() => require('../../content/situations/dating.json')),
};

/** Returns the themes in display order. */
export const getThemes = createLoader(themeSchema, () => require('../../content/themes.json'));
export const getMissions = createLoader(missionSchema, () =>
  require('../../content/missions.json'),
);
export const getConversationTemplates = createLoader(conversationTemplateSchema, () =>
  require('../../content/conversationTemplates.json'),
);
export const getPresets = createLoader(presetSchema, () => require('../../content/presets.json'));

export function getTheme(themeId: ThemeId): Theme {
  const theme = getThemes().find(({ id }) => id === themeId);
  if (!theme) throw new RangeError(`themeId ${themeId} is missing from themes.json`);
  return theme;
}

export function getSituations(themeId: ThemeId): Situation[] {
  return SITUATION_LOADERS[themeId]();
}

/** Returns undefined for an id that only a later release has. */
export function findSituation(situationId: string): Situation | undefined {
  const themeId = getThemeId(situationId);
  return themeId && getSituations(themeId).find(({ id }) => id === situationId);
}

/** Returns the situations of `situationIds` in that order, without the unknown ids. */
export function findSituations(situationIds: Iterable<string>): Situation[] {
  return [...situationIds].flatMap((situationId) => findSituation(situationId) ?? []);
}

/** Loads every theme. */
export function getTopicSituations(tag: TopicTag): Situation[] {
  return THEME_IDS.flatMap(getSituations).filter(({ tags }) => tags.includes(tag));
}
