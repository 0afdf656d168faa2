import type { ReactElement } from 'react';

import type { CrisisPolicy } from '../../hooks/useCrisisText';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ScrollTarget } from '../ui/ScrollTarget';
import { TextField } from '../ui/TextField';
import { DraftNotice } from './DraftNotice';
import { FormFeedback } from './FormFeedback';

const ITEM_DRAFT = defineTextDraft();

interface TextListItemFormProps {
  listDraftId: string;
  /** The text to rewrite, or an empty string for a new item. */
  item: string;
  maxLength: number;
  crisisPolicy: CrisisPolicy;
  findError(text: string): string | undefined;
  onSubmit(text: string): unknown;
  onClose(): void;
}

/** Writes one item of a `TextListEditor`. */
export function TextListItemForm({
  listDraftId,
  item,
  onSubmit,
  onClose,
  ...formOptions
}: TextListItemFormProps): ReactElement {
  const form = useTextForm({
    ...formOptions,
    draft: ITEM_DRAFT,
    draftId: `${listDraftId}:${item}`,
    initialValue: item,
    async onSubmit(text) {
      await onSubmit(text);
      onClose();
    },
  });

  function cancelEditing(): void {
    form.discardDraft();
    onClose();
  }

  return (
    <ScrollTarget>
      <Card className="gap-3">
        <DraftNotice draft={form} />
        <TextField {...form.field} multiline label={translate('forms.list.field')} />
        <FormFeedback form={form} />
        <ButtonRow>
          <Button variant="plain" label={translate('common.cancel')} onPress={cancelEditing} />
          <Button
            variant="secondary"
            label={translate(item ? 'forms.list.replace' : 'forms.list.add')}
            onPress={form.submitForm}
          />
        </ButtonRow>
      </Card>
    </ScrollTarget>
  );
}
