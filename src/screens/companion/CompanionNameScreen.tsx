import type { ReactElement } from 'react';

import { CompanionPortrait } from '../../components/companion/artwork/CompanionPortrait';
import { useCompanionEditor } from '../../components/companion/useCompanionEditor';
import { SingleFieldForm } from '../../components/settings/SingleFieldForm';
import { COMPANION_NAME_MAX_LENGTH } from '../../constants/limits';
import { useRouteActions } from '../../hooks/useRouteActions';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';

const COMPANION_NAME_DRAFT = defineTextDraft();

export function CompanionNameScreen(): ReactElement {
  const { companion, saveTrait } = useCompanionEditor();
  const { closeScreen } = useRouteActions();
  const form = useTextForm({
    draft: COMPANION_NAME_DRAFT,
    initialValue: companion.name,
    maxLength: COMPANION_NAME_MAX_LENGTH,
    onSubmit: (name) => saveTrait('name', name).then(closeScreen),
  });

  return (
    <SingleFieldForm
      form={form}
      label={translate('companionEditor.nameLabel')}
      body={translate('companionEditor.nameBody')}
      picture={<CompanionPortrait appearance={companion} size={96} />}
    />
  );
}
