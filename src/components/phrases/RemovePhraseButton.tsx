import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { getPhraseDraftKey } from '../../domain/phrases';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useScrollToView } from '../../hooks/useScrollToView';
import { useServices } from '../../hooks/useServices';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { SavedPhrase } from '../../schemas/savedPhrase';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { InlineConfirmation } from '../ui/InlineConfirmation';

/** Asks, removes `phrase` with its unsaved draft, and closes the screen. */
export function RemovePhraseButton({ phrase }: { phrase: SavedPhrase }): ReactElement {
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const removePhrase = usePhraseStore((state) => state.remove);
  const draft = useDraft(getPhraseDraftKey(phrase.id), '');
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmationRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  const removal = useAction(async () => {
    await removePhrase(phrase);
    draft.discard();
    accessibility.announce(translate('phrases.remove.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  if (!isConfirming) {
    return (
      <Button
        variant="plain"
        icon={Trash}
        label={translate('phrases.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  return (
    <View
      ref={confirmationRef}
      collapsable={false}
      onLayout={() => scrollToView(confirmationRef)}
      className="gap-3"
    >
      <SaveErrorNotice error={removal.error} />
      <InlineConfirmation
        message={translate(
          phrase.customText ? 'phrases.remove.rewrittenQuestion' : 'phrases.remove.question',
        )}
        confirmLabel={translate('phrases.remove.confirm')}
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
