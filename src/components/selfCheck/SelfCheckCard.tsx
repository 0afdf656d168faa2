import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { THEME_IDS } from '../../schemas/content';
import type { SelfCheckState } from '../../stores/selfCheckStore';
import { HeroCard } from '../ui/HeroCard';

function getSubtitle({ attempt, latest }: SelfCheckState): string {
  if (attempt) return translate('selfCheck.card.subtitleWithAttempt');
  if (latest) return translate('selfCheck.card.subtitleWithResult');
  return translate('selfCheck.card.subtitle', { count: THEME_IDS.length });
}

export function SelfCheckCard(): ReactElement {
  const navigation = useNavigation();
  const subtitle = useSelfCheckStore(getSubtitle);
  return (
    <HeroCard
      title={translate('selfCheck.card.title')}
      subtitle={subtitle}
      icon={Compass}
      onPress={() => navigation.navigate('SelfCheck')}
    />
  );
}
