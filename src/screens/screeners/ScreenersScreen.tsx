import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { CompanionCard } from '../../components/companion/CompanionCard';
import { Screen } from '../../components/layout/Screen';
import { SCREENER_ICONS } from '../../components/screeners/screenerIcons';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { translate } from '../../i18n/translate';
import { SCREENER_ITEM_COUNTS, SCREENER_TYPES } from '../../schemas/screener';

export function ScreenersScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <CompanionCard scene="screeners" title={translate('screeners.heading')}>
        <AppText variant="caption" color="textMuted">
          {translate('screeners.body')}
        </AppText>
      </CompanionCard>
      {SCREENER_TYPES.map((type) => (
        <ListRow
          key={type}
          icon={SCREENER_ICONS[type]}
          title={translate(`screeners.subject.${type}`)}
          subtitle={translate('screeners.summary', {
            name: translate(`screeners.name.${type}`),
            itemCount: SCREENER_ITEM_COUNTS[type],
          })}
          onPress={() => navigation.navigate('Screener', { type })}
        />
      ))}
      <ListRow
        icon={Archive}
        tone="accent"
        title={translate('screeners.history.open')}
        subtitle={translate('screeners.history.openDetail')}
        onPress={() => navigation.navigate('ScreenerHistory')}
      />
    </Screen>
  );
}
