import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { PatternAnalysis } from '../../../domain/diary/patterns';
import { findTags } from '../../../domain/diary/tags';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { getListedTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SectionHeading } from '../../ui/SectionHeading';
import { getTagIcon } from '../tags/tagIcons';

/** The number of days with each tag. A tag opens the entries that have it. */
export const TagCounts = memo(function TagCounts({
  analysis,
}: {
  analysis: PatternAnalysis;
}): ReactElement {
  const navigation = useNavigation();
  const tags = useDiaryTagStore((state) => state.tags);
  const title = translate('diary.patterns.countsTitle');
  return (
    <>
      <SectionHeading
        title={title}
        subtitle={translate('diary.patterns.countsSubtitle', {
          dayCount: translate('diary.dayCount', { count: analysis.dayCount }),
        })}
      />
      <ChipGroup label={title}>
        {analysis.tagCounts.flatMap(({ tagId, dayCount }) =>
          findTags(tags, [tagId]).map((tag) => (
            <Chip
              key={tagId}
              icon={getTagIcon(tagId)}
              label={`${getListedTagName(tag)}: ${translate('diary.dayCount', { count: dayCount })}`}
              onPress={() => navigation.navigate('DiarySearch', { tagId })}
            />
          )),
        )}
      </ChipGroup>
      <AppText variant="caption" color="textMuted">
        {translate('diary.patterns.countsNote')}
      </AppText>
    </>
  );
});
