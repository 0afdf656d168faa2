import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { ListEndView } from '../../components/practice/ListEndView';
import { SituationView } from '../../components/practice/SituationView';
import { findSituation, getSituations } from '../../content/bundledContent';
import { logError } from '../../domain/common/logError';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useRouteActions } from '../../hooks/useRouteActions';
import { usePhraseStore, usePracticeStore, useReviewStore } from '../../hooks/useStores';
import type { PracticeChoice } from '../../schemas/practiceLog';

type SituationParams = {
  situationId: string;
  /** The list that "Próxima situação" and "Pular" follow. The default is the situation's theme. */
  listIds?: readonly string[];
  /** A response that is open from the start. */
  openOptionIndex?: number;
  /** The user has moved past the last situation of the list. */
  isListEnd?: boolean;
};

/** The current situation is a route param, so that the header shows its theme. */
export function SituationScreen({ route }: StaticScreenProps<SituationParams>): ReactElement {
  const { situationId, listIds, openOptionIndex, isListEnd } = route.params;
  const navigation = useNavigation<NativeStackNavigationProp<{ Situation: SituationParams }>>();
  const { closeScreen } = useRouteActions();
  const logChoice = usePracticeStore((state) => state.logChoice);
  const [saveError, setSaveError] = useState<Error | null>(null);
  // After a failed read the links show as unsaved, and saving again changes no stored record.
  useLoadOnFocus(usePhraseStore((state) => state.loadPhrases));
  useLoadOnFocus(useReviewStore((state) => state.loadReviewIds));

  const situation = findSituation(situationId);
  if (!situation || isListEnd) {
    return <ListEndView saveError={saveError} onShowList={listIds && closeScreen} />;
  }

  const saveChoice = (choice: PracticeChoice): void => {
    logChoice(choice).then(
      () => setSaveError(null),
      (error: Error) => {
        logError('Practice log write', error);
        setSaveError(error);
      },
    );
  };
  const showNext = (): void => {
    const ids = listIds ?? getSituations(situation.themeId).map(({ id }) => id);
    const nextId = ids[ids.indexOf(situationId) + 1];
    navigation.setParams(
      nextId ? { situationId: nextId, openOptionIndex: undefined } : { isListEnd: true },
    );
  };

  return (
    <SituationView
      key={situationId}
      situation={situation}
      initialOpenIndex={openOptionIndex}
      saveError={saveError}
      onChoice={saveChoice}
      onNext={showNext}
    />
  );
}
