import type { PropsWithChildren, ReactElement } from 'react';

import type { FormStatus } from '../../hooks/useForm';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ScrollTarget } from '../ui/ScrollTarget';
import { DraftNotice } from './DraftNotice';
import { FormFeedback } from './FormFeedback';

interface ListItemFormCardProps extends PropsWithChildren {
  form: FormStatus;
  isNew: boolean;
  onClose(): void;
}

export function ListItemFormCard({
  form,
  isNew,
  onClose,
  children,
}: ListItemFormCardProps): ReactElement {
  function cancelEditing(): void {
    form.discardDraft();
    onClose();
  }

  return (
    <ScrollTarget>
      <Card className="gap-3">
        <DraftNotice draft={form} />
        {children}
        <FormFeedback form={form} />
        <ButtonRow>
          <Button variant="plain" label={translate('common.cancel')} onPress={cancelEditing} />
          <Button
            variant="secondary"
            label={translate(isNew ? 'forms.list.add' : 'forms.list.replace')}
            onPress={form.submitForm}
          />
        </ButtonRow>
      </Card>
    </ScrollTarget>
  );
}
