import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SituationView } from '../../components/practice/SituationView';
import { ThemeFinishedView } from '../../components/practice/ThemeFinishedView';
import { Skeleton } from '../../components/ui/Skeleton';
import { findFirstUnseenSituation, findNextSituation } from '../../domain/practice/practice';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePracticeStore } from '../../hooks/useStores';
import { findSituation, getSituations } from '../../content/bundledContent';
import type { ThemeId } from '../../schemas/content';

type SituationParams = {
  themeId: ThemeId;
  /** Without it, the theme opens at its first unseen situation. */
  situationId?: string;
};

export function SituationScreen({ route }: StaticScreenProps<SituationParams>): ReactElement {
  const loadStatus = useLoadOnFocus(usePracticeStore((state) => state.loadSeenIds));
  if (loadStatus === 'loading' && !route.params.situationId) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return <SituationSequence key={route.params.situationId} {...route.params} />;
}

function SituationSequence({ themeId, situationId }: SituationParams): ReactElement {
  const { seenIds, logChoice } = usePracticeStore((state) => state);
  const situations = getSituations(themeId);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const [situation, setSituation] = useState(() =>
    situationId ? findSituation(situationId) : findFirstUnseenSituation(situations, seenIds),
  );
  const [isReview] = useState(() => !findFirstUnseenSituation(situations, seenIds));
  if (!situation) return <ThemeFinishedView themeId={themeId} saveError={saveError} />;

  const logCurrentChoice = (chosenIndex: number | null): void => {
    logChoice(situation.id, chosenIndex).then(() => setSaveError(null), setSaveError);
  };
  const showNext = (): void =>
    setSituation(findNextSituation(situations, situation.id, seenIds, isReview));

  return (
    <SituationView
      key={situation.id}
      situation={situation}
      saveError={saveError}
      onChoose={logCurrentChoice}
      onNext={showNext}
      onSkip={() => {
        logCurrentChoice(null);
        showNext();
      }}
    />
  );
}
