import { formatPhoneNumber } from '../domain/common/phoneNumber';
import { completeCompanion } from '../domain/companion/companion';
import type { Companion } from '../schemas/companion';
import type { FavoritePerson } from '../schemas/favoritePerson';
import { DEFAULT_SETTINGS, type Settings } from '../schemas/settings';
import { translate } from './translate';

export function describeCompanion(fields: Partial<Companion>): string {
  const { name, species } = completeCompanion(fields);
  return `${name}, ${translate(`companion.species.${species}`).toLowerCase()}`;
}

export function describeFavoritePerson({ name, phone }: FavoritePerson): string {
  return `${name}, ${formatPhoneNumber(phone)}`;
}

export function describeSettings(fields: Partial<Settings>): string {
  return fields.nickname ?? DEFAULT_SETTINGS.nickname;
}
