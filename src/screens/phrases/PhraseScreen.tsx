import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PhraseGate } from '../../components/phrases/PhraseGate';
import { PhrasePartCard } from '../../components/phrases/PhrasePartCard';
import { PhraseSourceCard } from '../../components/phrases/PhraseSourceCard';
import { RemovePhraseButton } from '../../components/phrases/RemovePhraseButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { translate } from '../../i18n/translate';
import { getPhraseContent } from '../../content/phraseContent';
import type { SavedPhrase } from '../../schemas/savedPhrase';

export function PhraseScreen({ route }: StaticScreenProps<{ phraseId: string }>): ReactElement {
  return (
    <PhraseGate
      phraseId={route.params.phraseId}
      renderPhrase={(phrase) => <PhraseDetails phrase={phrase} />}
    />
  );
}

function PhraseDetails({ phrase }: { phrase: SavedPhrase }): ReactElement {
  const navigation = useNavigation();
  const { situation, responseText, words } = getPhraseContent(phrase);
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
        label={translate('phrases.rewrite')}
        onPress={() => navigation.navigate('PhraseEditor', { phraseId: phrase.id })}
      />
      {situation ? (
        <PhraseSourceCard
          situation={situation}
          optionIndex={phrase.optionIndex}
          responseText={isAction ? undefined : responseText}
        />
      ) : (
        <Notice isStatic message={translate('phrases.unknownSituation')} />
      )}
      <RemovePhraseButton phrase={phrase} />
    </Screen>
  );
}
