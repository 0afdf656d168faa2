import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { BuiltInCardGrid } from '../../components/cards/BuiltInCardGrid';
import { BuiltInCardRow } from '../../components/cards/BuiltInCardRow';
import { CommunicationCardRow } from '../../components/cards/CommunicationCardRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { LockedDataNotice } from '../../components/lock/LockedDataNotice';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { listPinnedCards } from '../../domain/cards/pinnedCards';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useCommunicationCardStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** `isFromCrisis` lists the suicide card and the user's similar cards, which no other entry does. */
type CardsParams = { isFromCrisis?: boolean } | undefined;

/** The built-in cards do not wait for storage, and all of them open after a failed read. */
export function CardsScreen({ route }: StaticScreenProps<CardsParams>): ReactElement {
  const isFromCrisis = route.params?.isFromCrisis ?? false;
  const navigation = useNavigation();
  // The stored cards render in a later, interruptible task, so the built-in cards show first.
  const {
    cards: storedCards,
    pinnedCardIds,
    loadCards,
  } = useDeferredValue(useCommunicationCardStore((state) => state));
  const isLocked = useIsLocked('emergency');
  const cards = isLocked ? [] : storedCards;
  const loadStatus = useDeferredValue(useLoadOnFocus(loadCards));
  const isEmpty = !isLocked && loadStatus === 'ready' && cards.length === 0;

  return (
    <ListScreen
      items={cards.filter(({ id }) => !pinnedCardIds.includes(id))}
      getKey={({ id }) => id}
      renderItem={(card) => <CommunicationCardRow card={card} isCrisisTextShown={isFromCrisis} />}
      footer={
        <View className="gap-2">
          {isLocked && loadStatus !== 'failed' && <LockedDataNotice kind="cards" />}
          <LoadGate status={loadStatus} skeletonRowCount={1}>
            <ReadProblemNotice />
            <Button
              variant="secondary"
              icon={Plus}
              label={translate('cards.own.add')}
              onPress={() => navigation.navigate('CardEditor', {})}
            />
            <Button
              variant="plain"
              icon={ArrowUpToLine}
              label={translate('cards.pinned.open')}
              onPress={() => navigation.navigate('PinnedCards')}
            />
          </LoadGate>
        </View>
      }
    >
      <AppText variant="caption" color="textMuted">
        {translate('cards.hint')}
      </AppText>
      {isFromCrisis && <BuiltInCardRow cardId="suicide" />}
      {listPinnedCards(cards, pinnedCardIds).map((card) =>
        card.text === undefined ? (
          <BuiltInCardRow key={card.id} cardId={card.id} />
        ) : (
          <CommunicationCardRow key={card.id} card={card} isCrisisTextShown={isFromCrisis} />
        ),
      )}
      <BuiltInCardGrid pinnedCardIds={pinnedCardIds} />
      <ListRow
        icon={UserRound}
        tone="accent"
        title={translate('aboutMe.title')}
        subtitle={translate('aboutMe.card.subtitle')}
        onPress={() => navigation.navigate('AboutMeCard')}
      />
      <SectionHeading
        title={translate('cards.own.heading')}
        subtitle={isEmpty ? translate('cards.own.empty') : undefined}
      />
    </ListScreen>
  );
}
