import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type CrisisReason, CrisisView } from '../../components/crisis/CrisisView';
import { CrisisMessageCard } from '../../components/favoritePerson/CrisisMessageCard';
import { ErrorBoundary } from '../../components/layout/ErrorBoundary';

type CrisisParams = {
  reason?: CrisisReason;
  /** Set when the previous screen was dark, so that Crisis brings no sudden brightness. */
  isDark?: boolean;
};

export function CrisisScreen({ route }: StaticScreenProps<CrisisParams>): ReactElement {
  const navigation = useNavigation();
  return (
    <CrisisView
      reason={route.params.reason}
      onBreathe={() => navigation.navigate('Breathing')}
      onClose={navigation.goBack}
    >
      <ErrorBoundary renderFallback={() => null}>
        <CrisisMessageCard />
      </ErrorBoundary>
    </CrisisView>
  );
}
