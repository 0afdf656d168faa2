import type { ReactElement } from 'react';

import { NICKNAME_MAX_LENGTH } from '../../../contract/limits';
import { PersonPicture } from '../../components/favoritePerson/PersonPicture';
import { SingleFieldForm } from '../../components/settings/SingleFieldForm';
import { cleanText } from '../../domain/common/text';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSettingsStore } from '../../hooks/useStores';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';

const NICKNAME_DRAFT = defineTextDraft();

export function NicknameScreen(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { closeScreen } = useRouteActions();
  const form = useTextForm({
    draft: NICKNAME_DRAFT,
    initialValue: settings.nickname,
    maxLength: NICKNAME_MAX_LENGTH,
    isOptional: true,
    onSubmit: (nickname) => updateSettings({ nickname }).then(closeScreen),
  });

  return (
    <SingleFieldForm
      form={form}
      label={translate('settings.nickname.label')}
      body={translate('settings.nickname.body')}
      picture={<PersonPicture name={cleanText(form.field.value)} photoUri={null} size={96} />}
    />
  );
}
