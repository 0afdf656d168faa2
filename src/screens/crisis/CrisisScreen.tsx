import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CrisisReason } from '../../components/crisis/CrisisView';
import { CrisisViewWithContact } from '../../components/crisis/CrisisViewWithContact';
import { useIsLocked } from '../../hooks/useIsLocked';

type CrisisParams = {
  reason?: CrisisReason;
  /** Set when the previous screen was dark, so that Crisis also uses the dark scheme. */
  isDark?: boolean;
};

export function CrisisScreen({ route }: StaticScreenProps<CrisisParams>): ReactElement {
  const navigation = useNavigation();
  // `reason` reveals a questionnaire answer or a typed text, and this route stays open when locked.
  const isLocked = useIsLocked('private');
  return (
    <CrisisViewWithContact
      reason={isLocked ? undefined : route.params.reason}
      onOpenPlan={() => navigation.navigate('SafetyPlan')}
      onBreathe={() => navigation.navigate('Breathing')}
      onClose={navigation.goBack}
    />
  );
}
