import type { ReactElement } from 'react';

import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Phrase } from '../../schemas/ownPhrase';
import { Screen } from '../layout/Screen';
import { LoadGate } from '../storage/LoadGate';
import { Notice } from '../ui/Notice';

interface PhraseGateProps {
  phraseId: string;
  renderPhrase(phrase: Phrase): ReactElement;
}

/** Renders the phrase `phraseId`, or a screen that says why it is not available. */
export function PhraseGate({ phraseId, renderPhrase }: PhraseGateProps): ReactElement {
  const loadStatus = useLoadOnFocus(usePhraseStore((state) => state.loadPhrases));
  const phrase = usePhraseStore(({ phrases }) => phrases.find(({ id }) => id === phraseId));
  if (phrase) return renderPhrase(phrase);
  return (
    <Screen>
      <LoadGate status={loadStatus}>
        <Notice isStatic message={translate('phrases.missing')} />
      </LoadGate>
    </Screen>
  );
}
