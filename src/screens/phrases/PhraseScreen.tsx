import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PhraseGate } from '../../components/phrases/PhraseGate';
import { PhrasePartCard } from '../../components/phrases/PhrasePartCard';
import { PhraseSourceCard } from '../../components/phrases/PhraseSourceCard';
import { RemovePhraseControl } from '../../components/phrases/RemovePhraseControl';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { translate } from '../../i18n/translate';
import { getPhraseContent } from '../../content/phraseContent';
import { isSavedPhrase, type Phrase } from '../../schemas/ownPhrase';

export function PhraseScreen({ route }: StaticScreenProps<{ phraseId: string }>): ReactElement {
  return (
    <PhraseGate
      phraseId={route.params.phraseId}
      renderPhrase={(phrase) => <PhraseDetails phrase={phrase} />}
    />
  );
}

function PhraseDetails({ phrase }: { phrase: Phrase }): ReactElement {
  const navigation = useNavigation();
  const { situation, responseText, words } = getPhraseContent(phrase);
  const isSaved = isSavedPhrase(phrase);
  const isAction = words?.source === 'action';
  const hasSeveralParts = words !== undefined && words.parts.length > 1;

  return (
    <Screen>
      {words?.parts.map((text, index) => (
        <PhrasePartCard
          key={text}
          text={text}
          partLabel={hasSeveralParts ? translate('phrases.part', { number: index + 1 }) : undefined}
        />
      ))}
      {hasSeveralParts && <Notice isStatic message={translate('phrases.partsHint')} />}
      {isAction && <Notice isStatic message={translate('phrases.actionHint')} />}
      <Button
        variant="secondary"
        icon={Pencil}
        label={translate(isSaved ? 'phrases.rewrite' : 'phrases.own.edit')}
        onPress={() => navigation.navigate('PhraseEditor', { phraseId: phrase.id })}
      />
      {isSaved && situation && (
        <PhraseSourceCard
          situation={situation}
          optionIndex={phrase.optionIndex}
          responseText={isAction ? undefined : responseText}
        />
      )}
      {isSaved && !situation && <Notice isStatic message={translate('phrases.unknownSituation')} />}
      <RemovePhraseControl phrase={phrase} />
    </Screen>
  );
}
