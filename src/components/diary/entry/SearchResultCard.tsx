import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { getNoteExcerpt } from '../../../domain/diary/noteSearch';
import { useAppearance } from '../../../hooks/useAppearance';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { formatTimestamp } from '../../../i18n/formatDayHeading';
import { formatEntryTags } from '../../../i18n/formatDiary';
import { describeAnswers } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import type { MoodEntry } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { TouchableCard } from '../../ui/Card';
import { joinLabels } from '../../ui/joinLabels';
import { EntryMark } from './EntryMark';
import { getListableText } from '../../../i18n/formatListedText';

/** Only an excerpt with very long words exceeds this line count. */
const EXCERPT_MAX_LINE_COUNT = 12;

/** Shows an excerpt of the note around `query`, unless the note has a crisis signal. */
export const SearchResultCard = memo(function SearchResultCard({
  entry,
  query,
}: {
  entry: MoodEntry;
  query: string;
}): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const title = formatTimestamp(entry, useToday());
  const answers = describeAnswers(entry).join(' · ');
  const tagNames = formatEntryTags(
    entry,
    useDiaryTagStore((state) => state.tags),
  );
  const { note } = entry;
  const listableNote = useMemo(() => note && getListableText(note), [note]);
  const excerpt = listableNote
    ? getNoteExcerpt(listableNote, query)
    : note && translate('diary.search.concealedNote');

  return (
    <TouchableCard
      label={joinLabels(title, answers, excerpt, tagNames)}
      onPress={() => navigation.navigate('MoodEntry', { entry })}
      className="gap-2 p-4"
    >
      <View className="flex-row items-center gap-2">
        {!isLargeText && <EntryMark entry={entry} />}
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          {answers !== '' && (
            <AppText variant="footnote" color="textMuted">
              {answers}
            </AppText>
          )}
        </View>
      </View>
      {excerpt && (
        <AppText numberOfLines={EXCERPT_MAX_LINE_COUNT} color={listableNote ? 'text' : 'textMuted'}>
          {excerpt}
        </AppText>
      )}
      {tagNames !== '' && (
        <AppText variant="small" color="primary">
          {tagNames}
        </AppText>
      )}
    </TouchableCard>
  );
});
