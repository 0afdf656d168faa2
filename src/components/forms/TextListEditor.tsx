import type { ReactElement } from 'react';

import type { CrisisPolicy } from '../../hooks/useCrisisText';
import { ListEditor, type ListProps } from './ListEditor';
import { TextListItemForm } from './TextListItemForm';

interface TextListEditorProps extends ListProps<string> {
  maxLength: number;
  /** The default is `ignore`, because a surrounding `useForm` checks the items on submission. */
  crisisPolicy?: CrisisPolicy;
}

/** A `ListEditor` of short texts. */
export function TextListEditor({
  maxLength,
  crisisPolicy = 'ignore',
  ...listProps
}: TextListEditorProps): ReactElement {
  return (
    <ListEditor
      {...listProps}
      getText={(text) => text}
      renderForm={(formProps) => (
        <TextListItemForm {...formProps} maxLength={maxLength} crisisPolicy={crisisPolicy} />
      )}
    />
  );
}
