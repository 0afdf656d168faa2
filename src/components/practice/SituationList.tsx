import type { PropsWithChildren, ReactElement } from 'react';

import { getTheme } from '../../content/bundledContent';
import { findResumeSituation } from '../../domain/practice/practice';
import { usePracticeStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import { ListScreen } from '../layout/ListScreen';
import { Button } from '../ui/Button';
import { SituationRow } from './SituationRow';
import { useOpenSituation } from './useOpenSituation';

interface SituationListProps extends PropsWithChildren {
  situations: readonly Situation[];
  banner: ReactElement;
  /** The default is the title of the situation's theme. */
  getCaption?(situation: Situation): string | undefined;
  /** When true, the main button opens the first situation instead of the first unseen one. */
  isStartedFromFirst?: boolean;
}

/** A screen of situation rows below `children`, with a main button that starts practising them. */
export function SituationList({
  situations,
  banner,
  getCaption = ({ themeId }) => getTheme(themeId).title,
  isStartedFromFirst = false,
  children,
}: SituationListProps): ReactElement {
  const openSituation = useOpenSituation();
  const seenIds = usePracticeStore((state) => state.seenIds);
  const isResumed = !isStartedFromFirst && situations.some(({ id }) => seenIds.has(id));
  const startSituation = isResumed ? findResumeSituation(situations, seenIds) : undefined;
  const resumedLabelKey = startSituation ? 'practice.start.resume' : 'practice.start.again';
  const [firstSituation] = situations;

  return (
    <ListScreen
      isGrouped
      banner={banner}
      items={situations}
      getKey={({ id }) => id}
      renderItem={(situation) => (
        <SituationRow situation={situation} list={situations} caption={getCaption(situation)} />
      )}
      actions={
        firstSituation && (
          <Button
            label={translate(isResumed ? resumedLabelKey : 'practice.start.first')}
            onPress={() => openSituation(startSituation ?? firstSituation, situations)}
          />
        )
      }
    >
      {children}
    </ListScreen>
  );
}
