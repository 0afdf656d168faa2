import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BreathingView } from '../../components/breathing/BreathingView';

export function BreathingScreen(): ReactElement {
  const navigation = useNavigation();
  return <BreathingView onStop={navigation.goBack} />;
}
