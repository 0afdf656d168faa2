import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useFavoritePersonStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { ScrollTarget } from '../layout/ScrollTarget';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { InlineConfirmation } from '../ui/InlineConfirmation';
import { TextLink } from '../ui/TextLink';

interface RemovePersonButtonProps {
  name: string;
  onRemoved(): void;
}

export function RemovePersonButton({ name, onRemoved }: RemovePersonButtonProps): ReactElement {
  const remove = useFavoritePersonStore((state) => state.remove);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(() => remove().then(onRemoved));

  if (!isConfirming) {
    return (
      <TextLink
        tone="crisis"
        label={translate('favoritePerson.editor.remove')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <ScrollTarget>
      <InlineConfirmation
        message={translate('favoritePerson.editor.removeQuestion', { name })}
        confirmLabel={translate('favoritePerson.editor.removeConfirm')}
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
      <SaveErrorNotice error={removal.error} />
    </ScrollTarget>
  );
}
