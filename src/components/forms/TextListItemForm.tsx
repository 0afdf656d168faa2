import type { ReactElement } from 'react';

import type { CrisisPolicy } from '../../hooks/useCrisisText';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import { TextField } from '../ui/TextField';
import type { ListItemFormProps } from './ListEditor';
import { ListItemFormCard } from './ListItemFormCard';

const ITEM_DRAFT = defineTextDraft();

interface TextListItemFormProps extends ListItemFormProps<string> {
  maxLength: number;
  crisisPolicy: CrisisPolicy;
}

export function TextListItemForm({
  item,
  onSubmit,
  onClose,
  ...formOptions
}: TextListItemFormProps): ReactElement {
  const form = useTextForm({
    ...formOptions,
    draft: ITEM_DRAFT,
    initialValue: item,
    isPrefilled: true,
    onSubmit: (text) => onSubmit(text).then(onClose),
  });
  return (
    <ListItemFormCard form={form} isNew={!item} onClose={onClose}>
      <TextField {...form.field} multiline label={translate('forms.list.field')} />
    </ListItemFormCard>
  );
}
