import type { ReactElement } from 'react';

import { LINE_MAX_LENGTH } from '../../constants/conversationLimits';
import { defineDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { translate } from '../../i18n/translate';
import type { Exchange } from '../../schemas/conversation';
import type { ListItemFormProps } from '../forms/ListEditor';
import { ListItemFormCard } from '../forms/ListItemFormCard';
import { TextField } from '../ui/TextField';

const EXCHANGE_DRAFT = defineDraft<Exchange>();
const LINE_RULES = { maxLength: LINE_MAX_LENGTH };

/** Edits the `prompt` and the `reply` of one exchange. */
export function ExchangeForm({
  draftId,
  item,
  findError,
  onSubmit,
  onClose,
}: ListItemFormProps<Exchange>): ReactElement {
  const form = useForm({
    draft: EXCHANGE_DRAFT,
    draftId,
    initialValue: item ?? { prompt: '', reply: '' },
    textFields: { prompt: LINE_RULES, reply: LINE_RULES },
    crisisPolicy: 'save',
    isPrefilled: true,
    findErrors: ({ prompt }) => ({ prompt: findError(prompt) }),
    onSubmit: (value) => onSubmit(value).then(onClose),
  });
  return (
    <ListItemFormCard form={form} isNew={!item} onClose={onClose}>
      {(['prompt', 'reply'] as const).map((name) => (
        <TextField
          key={name}
          {...form.getField(name)}
          multiline
          label={translate(`conversations.editor.${name}`)}
        />
      ))}
    </ListItemFormCard>
  );
}
