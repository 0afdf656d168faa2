import type { ReactElement } from 'react';

import { useFavoritePersonStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { TextLink } from '../ui/TextLink';

interface RemovePersonButtonProps {
  name: string;
  onRemoved(): void;
}

export function RemovePersonButton({ name, onRemoved }: RemovePersonButtonProps): ReactElement {
  const remove = useFavoritePersonStore((state) => state.removePerson);

  return (
    <ConfirmedAction
      question={translate('favoritePerson.editor.removeQuestion', { name })}
      confirmLabel={translate('favoritePerson.editor.removeConfirm')}
      onConfirm={() => remove().then(onRemoved)}
      renderError={(error) => <SaveErrorNotice error={error} />}
      renderTrigger={(showQuestion) => (
        <TextLink
          tone="crisis"
          label={translate('favoritePerson.editor.remove')}
          onPress={showQuestion}
        />
      )}
    />
  );
}
