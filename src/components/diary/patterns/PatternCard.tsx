import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Pattern } from '../../../domain/diary/patterns';
import { describePattern, getListedTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import type { DiaryTag } from '../../../schemas/diaryTag';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconHeading } from '../../ui/IconHeading';
import { getTagIcon } from '../tags/tagIcons';
import { DayDots } from './DayDots';

/** Returns the dot spacing, which decreases with `dayCount` to limit the number of rows. */
function getDotPitch(dayCount: number): number {
  if (dayCount <= 34) return 16.5;
  return dayCount <= 100 ? 12 : 8;
}

export function PatternCard({ pattern, tag }: { pattern: Pattern; tag: DiaryTag }): ReactElement {
  const {
    finding: [lead, frequency, condition],
    comparison,
  } = describePattern(pattern, tag);
  const name = getListedTagName(tag);
  const pitch = getDotPitch(Math.max(pattern.tagged.dayCount, pattern.other.dayCount));
  return (
    <Card className="gap-2.5">
      <IconHeading
        icon={getTagIcon(tag.id)}
        tone="accent"
        title={pattern.timing === 'nextDay' ? translate('diary.patterns.nextDay', { name }) : name}
      />
      <View className="gap-1">
        <AppText>
          {lead} <AppText variant="strong">{frequency}</AppText> {condition}
        </AppText>
        <DayDots frequency={pattern.tagged} pitch={pitch} />
      </View>
      <View className="gap-1">
        <AppText variant="caption" color="textMuted">
          {comparison}
        </AppText>
        <DayDots frequency={pattern.other} pitch={pitch} />
      </View>
    </Card>
  );
}
