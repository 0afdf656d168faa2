import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isSensitive } from '../../domain/practice/practice';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { getTheme } from '../../content/bundledContent';
import { getPhraseContent } from '../../content/phraseContent';
import type { SavedPhrase } from '../../schemas/savedPhrase';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';

/** A saved phrase above its scene. A sensitive one shows neither, even when it was rewritten. */
export function PhraseRow({ phrase }: { phrase: SavedPhrase }): ReactElement {
  const navigation = useNavigation();
  const { situation, words } = getPhraseContent(phrase);
  const isHidden = situation !== undefined && isSensitive(situation);
  const caption = situation ? getTheme(situation.themeId).title : translate('phrases.phraseTitle');
  const badge = phrase.customText ? translate('phrases.rewritten') : undefined;
  const text = isHidden ? undefined : words?.parts.join(' ');
  const context = isHidden
    ? translate('phrases.sensitive', { date: formatDayAndMonth(phrase.date) })
    : (situation?.text ?? translate('phrases.unknownSituation'));

  return (
    <TouchableCard
      label={joinLabels(caption, text, badge, context)}
      onPress={() => navigation.navigate('Phrase', { phraseId: phrase.id })}
      className="gap-1.5 p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" color="primary">
          {caption}
        </AppText>
        {badge && <Badge label={badge} />}
      </View>
      {text && <AppText variant="strong">{text}</AppText>}
      <AppText variant="caption" color="textMuted">
        {context}
      </AppText>
    </TouchableCard>
  );
}
