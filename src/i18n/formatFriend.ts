import type { Friend, Invitation } from '../../contract/models';
import { getStoreUrl } from '../constants/storeUrl';
import { countDaysBetween, getLocalDate } from '../domain/common/dates';
import { foldText } from '../domain/common/text';
import type { LocalDate } from '../schemas/datedRecord';
import { formatAtTime, formatDayAndMonth, formatTime } from './formatDate';
import { formatList } from './formatList';
import { translate } from './translate';

const TAG_LENGTH = 4;

/**
 * Returns the nickname. A missing or duplicate one gets the end of the uid, as in "Pessoa 7K2Q".
 */
export function formatFriendName(
  { id, nickname }: Pick<Friend, 'id' | 'nickname'>,
  friends: Friend[],
): string {
  const tag = id.slice(-TAG_LENGTH).toUpperCase();
  const foldedNickname = foldText(nickname);
  if (!foldedNickname) return translate('friends.unnamed', { tag });
  const isRepeated = friends.some(
    (other) => other.id !== id && foldText(other.nickname) === foldedNickname,
  );
  return isRepeated ? `${nickname} (${tag})` : nickname;
}

/** Returns a list of names such as "Rafa, Bia e Caio". */
export function formatFriendNames(namedFriends: Friend[], friends: Friend[]): string {
  return formatList(namedFriends.map((friend) => formatFriendName(friend, friends)));
}

function formatDayAtTime(day: string, instant: Date): string {
  return `${day} ${formatAtTime(formatTime(instant))}`;
}

/** Returns a time such as "hoje às 8:12", "ontem à 1:05" or "em 4 de janeiro às 8:12". */
export function formatSignalTime(at: string, today: LocalDate): string {
  const instant = new Date(at);
  const date = getLocalDate(instant);
  const dayCount = countDaysBetween(date, today);
  const dayKey = (['today', 'yesterday'] as const)[dayCount] ?? 'otherDay';
  return formatDayAtTime(
    translate(`friends.time.${dayKey}`, { date: formatDayAndMonth(date) }),
    instant,
  );
}

/** Returns a time such as "16 de janeiro às 14:30". */
export function formatCodeExpiry({ inviteCodeExpiresAt }: Invitation): string {
  const instant = new Date(inviteCodeExpiresAt);
  return formatDayAtTime(formatDayAndMonth(getLocalDate(instant)), instant);
}

/** The text that the share sheet receives. It ends with the store link, if one is configured. */
export function formatInvitationMessage(invitation: Invitation): string {
  const message = translate('friends.code.shareMessage', {
    code: invitation.inviteCode,
    time: formatCodeExpiry(invitation),
  });
  const url = getStoreUrl();
  return url ? `${message}\n\n${translate('friends.code.storeLink', { url })}` : message;
}
