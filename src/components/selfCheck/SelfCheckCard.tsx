import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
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

/** Also loads the latest result, whose themes `ThemeList` marks. */
export function SelfCheckCard(): ReactElement {
  const navigation = useNavigation();
  const subtitle = useSelfCheckStore(getSubtitle);
  useLoadOnFocus(useSelfCheckStore((state) => state.load));
  return (
    <HeroCard
      title={translate('selfCheck.card.title')}
      subtitle={subtitle}
      icon={Compass}
      onPress={() => navigation.navigate('SelfCheck')}
    />
  );
}
