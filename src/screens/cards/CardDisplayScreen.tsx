import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import type { BuiltInCardId } from '../../domain/cards/builtInCards';
import {
  CARD_LINE_HEIGHT_RATIO,
  getCardFontSize,
  splitSentences,
} from '../../domain/cards/cardLayout';
import { useColors } from '../../hooks/useAppearance';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { translate } from '../../i18n/translate';

/** The header and the vertical padding of `Screen`. */
const VERTICAL_MARGIN = 92;

/** `cardId` shows a built-in card. `text` shows any text, which can be the user's own data. */
export type CardDisplayParams = { cardId: BuiltInCardId } | { text: string };

/** The size comes from the window and not from a layout event, so the first frame is final. */
export function CardDisplayScreen({ route }: StaticScreenProps<CardDisplayParams>): ReactElement {
  const { height } = useWindowDimensions();
  const width = useContentWidth();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  useKeepAwake();

  const { params } = route;
  const sentences = splitSentences(
    'text' in params ? params.text : translate(`cards.builtIn.${params.cardId}.text`),
  );
  const fontSize = getCardFontSize(sentences, {
    width,
    height: height - insets.top - insets.bottom - VERTICAL_MARGIN,
  });
  const [firstSentence, ...otherSentences] = sentences;

  return (
    <Screen>
      <View className="grow justify-center">
        <AppText
          variant="heading"
          textBreakStrategy="simple"
          style={{ fontSize, lineHeight: fontSize * CARD_LINE_HEIGHT_RATIO }}
        >
          {otherSentences.length > 0 ? (
            <Text style={{ color: colors.accent }}>{`${firstSentence}\n`}</Text>
          ) : (
            firstSentence
          )}
          {otherSentences.join('\n')}
        </AppText>
      </View>
    </Screen>
  );
}
