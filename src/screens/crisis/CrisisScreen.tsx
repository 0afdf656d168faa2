import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CrisisReason } from '../../components/crisis/CrisisView';
import { CrisisViewWithContact } from '../../components/crisis/CrisisViewWithContact';

type CrisisParams = {
  reason?: CrisisReason;
  /** Set when the previous screen was dark, so that Crisis also uses the dark scheme. */
  isDark?: boolean;
};

export function CrisisScreen({ route }: StaticScreenProps<CrisisParams>): ReactElement {
  const navigation = useNavigation();
  return (
    <CrisisViewWithContact
      reason={route.params.reason}
      onOpenPlan={() => navigation.navigate('SafetyPlan')}
      onBreathe={() => navigation.navigate('Breathing')}
      onClose={navigation.goBack}
    />
  );
}
