import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useMemo } from 'react';

import { ChooseThemeButton } from '../../components/practice/ChooseThemeButton';
import { HiddenSituationsNotice } from '../../components/practice/HiddenSituationsNotice';
import { ListBanner } from '../../components/practice/ListBanner';
import { ListHeading } from '../../components/practice/ListHeading';
import { SituationList } from '../../components/practice/SituationList';
import { useVisibleSituations } from '../../components/practice/useVisibleSituations';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { findSituations } from '../../content/bundledContent';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useReviewStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function ReviewListScreen(): ReactElement {
  const { reviewIds, loadReviewIds } = useReviewStore((state) => state);
  const loadStatus = useLoadOnFocus(loadReviewIds);
  const markedSituations = useMemo(() => findSituations(reviewIds), [reviewIds]);
  const { situations, hiddenCount } = useVisibleSituations(markedSituations);

  return (
    <SituationList
      isStartedFromFirst
      situations={loadStatus === 'loading' ? [] : situations}
      banner={<ListBanner icon={Flag} />}
    >
      <ListHeading
        title={translate('practice.review.title')}
        description={translate('practice.review.introduction')}
      />
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {situations.length === 0 && hiddenCount > 0 && <HiddenSituationsNotice />}
        {markedSituations.length === 0 && (
          <EmptyState
            icon={ListPlus}
            title={translate('practice.emptyFilter.review.title')}
            body={translate('practice.emptyFilter.review.body')}
          >
            <ChooseThemeButton />
          </EmptyState>
        )}
      </LoadGate>
    </SituationList>
  );
}
