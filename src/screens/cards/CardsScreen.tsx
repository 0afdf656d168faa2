import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { BuiltInCardGrid } from '../../components/cards/BuiltInCardGrid';
import { OwnCardRow } from '../../components/cards/OwnCardRow';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useCardStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

type CardsParams = { isFromCrisis?: boolean } | undefined;

/** Everything that depends on storage is below the built-in cards, so they never wait or move. */
export function CardsScreen({ route }: StaticScreenProps<CardsParams>): ReactElement {
  const navigation = useNavigation();
  const cards = useCardStore((state) => state.cards);
  const loadStatus = useLoadOnFocus(useCardStore((state) => state.loadCards));
  const isEmpty = loadStatus === 'ready' && cards.length === 0;

  return (
    <Screen>
      <AppText variant="caption" color="textMuted">
        {translate('cards.hint')}
      </AppText>
      {route.params?.isFromCrisis && (
        <ListRow
          icon={LifeBuoy}
          tone="crisis"
          title={translate('cards.builtIn.suicide.label')}
          onPress={() => navigation.navigate('CardDisplay', { cardId: 'suicide' })}
        />
      )}
      <BuiltInCardGrid />
      <SectionHeading
        title={translate('cards.own.heading')}
        subtitle={isEmpty ? translate('cards.own.empty') : undefined}
      />
      {cards.map((card) => (
        <OwnCardRow key={card.id} card={card} />
      ))}
      <LoadGate status={loadStatus} skeletonRowCount={1}>
        <ReadProblemNotice />
        <Button
          variant="secondary"
          icon={Plus}
          label={translate('cards.own.add')}
          onPress={() => navigation.navigate('CardEditor', {})}
        />
      </LoadGate>
    </Screen>
  );
}
