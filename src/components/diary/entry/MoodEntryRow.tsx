import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { getNoteExcerpt } from '../../../domain/diary/noteSearch';
import { findTags } from '../../../domain/diary/tags';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { formatRecordTime } from '../../../i18n/formatDate';
import { formatTimestamp } from '../../../i18n/formatDayHeading';
import { getListableText, getListedTagName } from '../../../i18n/formatDiary';
import { describeAnswer } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import { type MoodEntry, SCALE_NAMES } from '../../../schemas/moodEntry';
import { ListRow } from '../../ui/ListRow';
import { AnswerMark } from '../scale/AnswerMark';

interface MoodEntryRowProps {
  entry: MoodEntry;
  /** For a search result, which has its date and an excerpt. Other rows never show a note's text. */
  query?: string;
}

export function MoodEntryRow({ entry, query }: MoodEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const tags = useDiaryTagStore((state) => state.tags);
  const { note, tagIds } = entry;
  const noteText = useMemo(() => {
    if (note === undefined) return undefined;
    const isQuoted = query !== undefined && getListableText(note) !== undefined;
    return isQuoted ? `“${getNoteExcerpt(note, query)}”` : translate('diary.entry.hasNote');
  }, [note, query]);

  const [firstAnswer, secondAnswer] = SCALE_NAMES.flatMap((scale) => {
    const answer = entry[scale];
    return answer === undefined ? [] : [describeAnswer(scale, answer)];
  });
  const tagNames = findTags(tags, tagIds).map(getListedTagName).join(', ');
  const [titleParts, subtitleLines] =
    query === undefined
      ? [
          [formatRecordTime(entry), firstAnswer ?? translate('diary.entry.noteOnly')],
          [joinParts([secondAnswer, firstAnswer && noteText]), tagNames],
        ]
      : [
          [formatTimestamp(entry, today)],
          [joinParts([firstAnswer, secondAnswer]), tagNames, noteText],
        ];
  // The battery stands for an entry whose mood is "Não sei".
  const pictureScale = !entry.mood && entry.energy ? 'energy' : 'mood';

  return (
    <ListRow
      title={joinParts(titleParts)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={
        <View className="w-12">
          <AnswerMark scale={pictureScale} answer={entry[pictureScale]} size={38} />
        </View>
      }
      onPress={() => navigation.navigate('MoodEntry', { entry })}
    />
  );
}

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
