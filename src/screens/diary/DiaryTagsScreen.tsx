import type { ReactElement } from 'react';

import { TagSettingsGroup } from '../../components/diary/tags/TagSettingsGroup';
import { useTags } from '../../components/diary/tags/useTags';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { TAG_GROUPS } from '../../constants/diaryTags';
import { translate } from '../../i18n/translate';

export function DiaryTagsScreen(): ReactElement {
  const { loadStatus } = useTags();
  return (
    <Screen>
      <AppText color="textMuted">{translate('diary.tags.introduction')}</AppText>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {TAG_GROUPS.map((group) => (
          <TagSettingsGroup key={group} group={group} />
        ))}
      </LoadGate>
    </Screen>
  );
}
