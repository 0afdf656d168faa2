import type { Friend } from '../../contract/models';
import { countDaysBetween, getLocalDate } from '../domain/common/dates';
import { foldText } from '../domain/common/text';
import type { LocalDate } from '../schemas/datedRecord';
import { formatDayAndMonth, formatTime } from './formatDate';
import { translate } from './translate';

const TAG_LENGTH = 4;

/** "Rafa". The end of the uid is added to a missing or repeated nickname: "Pessoa 7K2Q". */
export function formatFriendName({ id, nickname }: Friend, friends: Friend[]): string {
  const tag = id.slice(-TAG_LENGTH).toUpperCase();
  const foldedNickname = foldText(nickname);
  if (!foldedNickname) return translate('friends.unnamed', { tag });
  const isRepeated = friends.some(
    (other) => other.id !== id && foldText(other.nickname) === foldedNickname,
  );
  return isRepeated ? `${nickname} (${tag})` : nickname;
}

/** "hoje às 8:12", "ontem à 1:05" or "em 4 de janeiro às 8:12". */
export function formatSignalTime(at: string, today: LocalDate): string {
  const instant = new Date(at);
  const date = getLocalDate(instant);
  const dayCount = countDaysBetween(date, today);
  const dayKey = (['today', 'yesterday'] as const)[dayCount] ?? 'otherDay';
  return translate(instant.getHours() <= 1 ? 'friends.time.atSingular' : 'friends.time.atPlural', {
    day: translate(`friends.time.${dayKey}`, { date: formatDayAndMonth(date) }),
    time: formatTime(instant),
  });
}
