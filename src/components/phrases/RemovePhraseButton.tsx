import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useServices } from '../../hooks/useServices';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { SavedPhrase } from '../../schemas/savedPhrase';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { PHRASE_DRAFT } from './phraseDraft';

/** Asks, removes `phrase` with its unsaved draft, and closes the screen. */
export function RemovePhraseButton({ phrase }: { phrase: SavedPhrase }): ReactElement {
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
    <ConfirmedAction
      question={translate(
        phrase.customText ? 'phrases.remove.rewrittenQuestion' : 'phrases.remove.question',
      )}
      confirmLabel={translate('phrases.remove.confirm')}
      onConfirm={removeAndClose}
      renderError={(error) => <SaveErrorNotice error={error} />}
      renderTrigger={(showQuestion) => (
        <Button
          variant="plain"
          icon={Trash}
          label={translate('phrases.remove.action')}
          onPress={showQuestion}
        />
      )}
    />
  );
}
