import type { Companion } from '../../schemas/companion';
import type { DailyMission } from '../../schemas/dailyMission';
import type { FavoritePerson } from '../../schemas/favoritePerson';
import type { SavedPhrase } from '../../schemas/savedPhrase';
import { DEFAULT_SETTINGS, type Settings } from '../../schemas/settings';
import { completeCompanion, getDefaultCompanion } from '../companion/companion';
import { listCustomTraits } from '../companion/companionEditing';
import { joinFields, keepNewerOrBoth, type Resolution } from './mergeRules';

/**
 * First run always stores a default companion, so that counts as unset. A species other than the
 * preselected one is the user's choice, and is replaced only by a companion of the same species.
 */
export function canReplaceCompanion(
  stored: Partial<Companion>,
  incoming: Partial<Companion>,
): boolean {
  const companion = completeCompanion(stored);
  const { species } = companion;
  const isEdited = listCustomTraits(companion).length > 0;
  return !isEdited && (species === getDefaultCompanion().species || species === incoming.species);
}

/** Sets every field, so that no trait of the replaced companion remains. */
export function mergeCompanions(preferred: Partial<Companion>): Companion {
  return completeCompanion(preferred);
}

/** Keeps the stored `photoId` only if the name does not change. */
export function mergeFavoritePeople(
  preferred: FavoritePerson,
  other: FavoritePerson,
): FavoritePerson {
  const isSamePerson = preferred.name === other.name;
  if (!isSamePerson) return preferred;
  const note = preferred.note ?? other.note;
  return { ...preferred, ...(note && { note }), photoId: preferred.photoId ?? other.photoId };
}

/** An enabled reminder keeps its effective time, including a default that was never stored. */
export function mergeSettings(
  preferred: Partial<Settings>,
  other: Partial<Settings>,
): Partial<Settings> {
  const { reminderTime } = DEFAULT_SETTINGS;
  const implicitFields = preferred.isReminderEnabled ? { reminderTime } : {};
  return joinFields({ ...implicitFields, ...preferred }, other);
}

/** Keeps one mission for a date. It prefers a done mission, then one with a `customText`. */
export function resolveMissionConflict(stored: DailyMission, incoming: DailyMission): Resolution {
  if (incoming.status === 'open') return 'stored';
  return stored.status === 'open' || (incoming.customText && !stored.customText)
    ? 'incoming'
    : 'stored';
}

/** A phrase that was never rewritten contains no text of the user, so the other version is kept. */
export function resolvePhraseConflict(stored: SavedPhrase, incoming: SavedPhrase): Resolution {
  if (!stored.customText && !stored.updatedAt) return 'incoming';
  if (!incoming.customText && !incoming.updatedAt) return 'stored';
  return keepNewerOrBoth(stored, incoming);
}
