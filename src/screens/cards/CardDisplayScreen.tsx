import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function CardDisplayScreen(_props: StaticScreenProps<{ text: string }>): ReactElement {
  return <Screen />;
}
