import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GRID_CARD_IDS } from '../../domain/cards/builtInCards';
import { useAppearance } from '../../hooks/useAppearance';
import { useContentWidth } from '../../hooks/useContentWidth';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { CARD_ICONS } from './cardIcons';

const GAP = 8;
const MAX_COLUMN_COUNT = 3;
/** The width that the longest word of a label needs at a text scale of 1. */
const TILE_MIN_WIDTH = 98;

/** Renders a tile for each built-in card that is not in `pinnedCardIds`. */
export const BuiltInCardGrid = memo(function BuiltInCardGrid({
  pinnedCardIds,
}: {
  pinnedCardIds: readonly string[];
}): ReactElement {
  const navigation = useNavigation();
  const { textScale } = useAppearance();
  const rowWidth = useContentWidth() + GAP;
  const fittingCount = Math.floor(rowWidth / (TILE_MIN_WIDTH * textScale + GAP));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingCount));
  const isSingleColumn = columnCount === 1;

  return (
    <View className="flex-row flex-wrap gap-2">
      {GRID_CARD_IDS.filter((cardId) => !pinnedCardIds.includes(cardId)).map((cardId) => {
        const label = translate(`cards.builtIn.${cardId}.label`);
        return (
          <View key={cardId} style={{ width: Math.floor(rowWidth / columnCount - GAP) }}>
            <TouchableCard
              label={label}
              accessibilityHint={translate(`cards.builtIn.${cardId}.text`)}
              onPress={() => navigation.navigate('CardDisplay', { cardId })}
              className={`grow items-center py-3 ${isSingleColumn ? 'flex-row gap-3 px-3.5' : 'flex-col gap-1.5 px-1.5'}`}
            >
              <IconTile {...CARD_ICONS[cardId]} />
              <AppText variant="label" className={isSingleColumn ? 'shrink' : 'text-center'}>
                {label}
              </AppText>
            </TouchableCard>
          </View>
        );
      })}
    </View>
  );
});
