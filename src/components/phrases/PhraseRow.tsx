import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPhraseSummary, type PhraseSummary } from '../../content/phraseContent';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import type { Phrase } from '../../schemas/ownPhrase';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';

export function PhraseRowText({ title, caption }: PhraseSummary): ReactElement {
  return (
    <>
      <AppText hasLongWords variant="emphasis">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </>
  );
}

/** A row of a grouped `ListScreen`. It opens the phrase, and its button opens the full screen. */
export function PhraseRow({ phrase }: { phrase: Phrase }): ReactElement {
  const navigation = useNavigation();
  const summary = getPhraseSummary(phrase);
  const { displayText } = summary;
  const { isLargeText } = useAppearance();

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        label={joinLabels(summary.title, summary.caption)}
        onPress={() => navigation.navigate('Phrase', { phraseId: phrase.id })}
        className="flex-1 gap-0.5 py-2.5 pl-4 pr-2"
      >
        <PhraseRowText {...summary} />
      </Touchable>
      {displayText && !isLargeText && (
        <IconButton
          icon={Maximize}
          label={joinLabels(translate('phrases.show'), displayText)}
          onPress={() => navigation.navigate('CardDisplay', { text: displayText })}
        />
      )}
    </View>
  );
}
