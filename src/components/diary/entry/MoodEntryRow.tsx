import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDiaryTagStore } from '../../../hooks/useStores';
import { formatRecordTime } from '../../../i18n/formatDate';
import { formatEntryTags } from '../../../i18n/formatDiary';
import { describeAnswers } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import type { MoodEntry } from '../../../schemas/moodEntry';
import { ListRow } from '../../ui/ListRow';
import { EntryMark } from './EntryMark';

/** Summarizes `entry`. It indicates that a note exists, and never shows the note's text. */
export function MoodEntryRow({ entry }: { entry: MoodEntry }): ReactElement {
  const navigation = useNavigation();
  const tags = useDiaryTagStore((state) => state.tags);
  const [firstAnswer, secondAnswer] = describeAnswers(entry);
  const titleParts = [formatRecordTime(entry), firstAnswer ?? translate('diary.entry.noteOnly')];
  const subtitleLines = [
    secondAnswer,
    formatEntryTags(entry, tags),
    firstAnswer && entry.note && translate('diary.entry.hasNote'),
  ];
  return (
    <ListRow
      title={titleParts.filter(Boolean).join(' · ')}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<EntryMark entry={entry} />}
      onPress={() => navigation.navigate('MoodEntry', { entry })}
    />
  );
}
