import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { isSensitive } from '../../domain/practice/practice';
import { useAppearance } from '../../hooks/useAppearance';
import { usePracticeStore, useReviewStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { SituationSummary } from '../../schemas/content';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';
import { useOpenSituation } from './useOpenSituation';

interface SituationRowProps {
  situation: SituationSummary;
  /** The list that contains the row, in display order. */
  list: readonly SituationSummary[];
  /** Precedes the row's status, such as the theme's title in a list across themes. */
  caption?: string;
}

/** A situation's title and status, for use inside `RowGroup` or a grouped `ListScreen`. */
export const SituationRow = memo(function SituationRow({
  situation,
  list,
  caption,
}: SituationRowProps): ReactElement {
  const openSituation = useOpenSituation();
  const { isLargeText } = useAppearance();
  const isSeen = usePracticeStore(({ seenIds }) => seenIds.has(situation.id));
  const isMarked = useReviewStore(({ reviewIds }) => reviewIds.has(situation.id));
  const seenKey = isSeen ? 'practice.seen' : 'practice.unseen';
  const details = [
    caption,
    isSensitive(situation) ? translate('practice.sensitive.title') : undefined,
    translate(isMarked ? 'practice.review.title' : seenKey),
  ].filter(Boolean);

  return (
    <Touchable
      label={joinLabels(situation.title, ...details)}
      onPress={() => openSituation(situation, list)}
      className="flex-row items-center gap-2 py-2.5 pl-4 pr-3"
    >
      <View className="flex-1 gap-0.5">
        <AppText hasLongWords variant="emphasis">
          {situation.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </View>
      {!isLargeText && (
        <Icon
          icon={isMarked ? Flag : ChevronRight}
          color={isMarked ? 'accent' : 'textMuted'}
          size={20}
        />
      )}
    </Touchable>
  );
});
