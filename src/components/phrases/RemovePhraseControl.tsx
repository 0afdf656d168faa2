import type { ReactElement } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useServices } from '../../hooks/useServices';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Phrase } from '../../schemas/ownPhrase';
import { RemoveControl } from '../storage/RemoveControl';
import { PHRASE_DRAFT } from './phraseDraft';

/** After a confirmation, removes `phrase` with its unsaved draft and closes the screen. */
export function RemovePhraseControl({ phrase }: { phrase: Phrase }): ReactElement {
  const { closeScreen } = useRouteActions();
  const { accessibility } = useServices();
  const removePhrase = usePhraseStore((state) => state.removePhrase);
  const draft = useDraft(PHRASE_DRAFT, { text: '' }, phrase.id);

  async function removeAndClose(): Promise<void> {
    await removePhrase(phrase);
    draft.discardDraft();
    accessibility.announceMessage(translate('phrases.remove.done'));
    closeScreen();
  }

  return (
    <RemoveControl
      label={translate('phrases.remove.action')}
      question={translate(
        phrase.customText ? 'phrases.remove.rewrittenQuestion' : 'phrases.remove.question',
      )}
      confirmLabel={translate('phrases.remove.confirm')}
      failureMessage={translate('phrases.remove.failed')}
      onRemove={removeAndClose}
    />
  );
}
