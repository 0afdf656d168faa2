import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { isSensitive } from '../../domain/practice/practice';
import { usePracticeStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';

interface SituationRowProps {
  situation: Situation;
  /** The situation's number in its theme, or its theme's title in a mixed list. */
  caption: string;
}

/** A situation in a list. A sensitive one shows none of its text. */
export const SituationRow = memo(function SituationRow({
  situation,
  caption,
}: SituationRowProps): ReactElement {
  const navigation = useNavigation();
  const isSeen = usePracticeStore(({ seenIds }) => seenIds.has(situation.id));
  const seenLabel = isSeen ? translate('practice.seen') : undefined;
  const text = isSensitive(situation) ? translate('practice.sensitive.hiddenText') : situation.text;
  return (
    <TouchableCard
      label={joinLabels(caption, text, seenLabel)}
      onPress={() =>
        navigation.navigate('Situation', { themeId: situation.themeId, situationId: situation.id })
      }
      className="gap-1.5 p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" color="primary">
          {caption}
        </AppText>
        {seenLabel && <Badge tone="primary" label={seenLabel} />}
      </View>
      <AppText color={isSensitive(situation) ? 'textMuted' : 'text'}>{text}</AppText>
    </TouchableCard>
  );
});
