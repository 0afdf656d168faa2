import { formatPhoneNumber } from '../domain/common/phoneNumber';
import { completeCompanion } from '../domain/companion/companion';
import { ACCESSORY_IDS, type Companion, FUR_IDS } from '../schemas/companion';
import type { FavoritePerson } from '../schemas/favoritePerson';
import { DEFAULT_SETTINGS, type Settings } from '../schemas/settings';
import { formatClockTime } from './formatDate';
import { translate } from './translate';

export function describeCompanion(fields: Partial<Companion>): string {
  const { name, species, fur, accessory } = completeCompanion(fields);
  const traits = [
    translate(`companion.species.${species}`),
    translate(`companionEditor.fur.${FUR_IDS[fur] ?? FUR_IDS[0]}`),
    translate(`companionEditor.accessory.${ACCESSORY_IDS[accessory] ?? ACCESSORY_IDS[0]}`),
  ];
  return `${name}: ${traits.join(', ').toLowerCase()}`;
}

export function describeFavoritePerson({ name, phone, note, photoId }: FavoritePerson): string {
  const photoText = photoId && translate('userData.values.withPhoto');
  return [name, formatPhoneNumber(phone), note, photoText].filter(Boolean).join(', ');
}

/** Names the nickname, the reminder and the text size. */
export function describeSettings(fields: Partial<Settings>): string {
  const { nickname, isReminderEnabled, reminderTime, textScale } = {
    ...DEFAULT_SETTINGS,
    ...fields,
  };
  const parts = [
    nickname || translate('userData.values.noNickname'),
    isReminderEnabled &&
      translate('userData.values.reminder', {
        time: formatClockTime(reminderTime.hour, reminderTime.minute),
      }),
    translate('userData.values.textScale', { percent: Math.round(textScale * 100) }),
  ];
  return translate('userData.values.settings', { parts: parts.filter(Boolean).join(', ') });
}
