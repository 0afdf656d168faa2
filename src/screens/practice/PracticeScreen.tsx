import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PracticeShortcuts } from '../../components/practice/PracticeShortcuts';
import { ThemeGrid } from '../../components/practice/ThemeGrid';
import { TopicList } from '../../components/practice/TopicList';
import { VisibleThemesLink } from '../../components/practice/VisibleThemesLink';
import { SearchButton } from '../../components/search/SearchButton';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore, useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

const SECTIONS = ['themes', 'topics'] as const;
type Section = (typeof SECTIONS)[number];

export function PracticeScreen(): ReactElement {
  const [section, setSection] = useState<Section>('themes');
  const loadSeenIds = usePracticeStore((state) => state.loadSeenIds);
  const loadSelfCheck = useSelfCheckStore((state) => state.loadLatestSelfCheck);
  const loadStatus = useLoadOnFocus(
    useCallback(() => Promise.all([loadSeenIds(), loadSelfCheck()]), [loadSeenIds, loadSelfCheck]),
  );

  return (
    <Screen>
      <SearchButton />
      <ReadProblemNotice />
      <PracticeShortcuts />
      <SegmentedControl<Section>
        label={translate('practice.sections.label')}
        choices={SECTIONS.map((value) => ({
          value,
          label: translate(`practice.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {/* The tiles wait for their counts. After a failed read they render without them. */}
      {section === 'themes' &&
        (loadStatus === 'loading' ? <Skeleton rowCount={4} /> : <ThemeGrid />)}
      {section === 'topics' && (
        <>
          <AppText variant="caption" color="textMuted">
            {translate('practice.topicsIntroduction')}
          </AppText>
          <TopicList />
        </>
      )}
      <VisibleThemesLink />
    </Screen>
  );
}
