import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhotoField } from '../../components/favoritePerson/PhotoField';
import { RemovePersonButton } from '../../components/favoritePerson/RemovePersonButton';
import { useFavoritePersonForm } from '../../components/favoritePerson/useFavoritePersonForm';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { useRouteActions } from '../../hooks/useRouteActions';
import { translate } from '../../i18n/translate';

/** `isDark` is set when the editor opens from SOS. */
type EditorParams = { isDark?: boolean } | undefined;

export function FavoritePersonEditorScreen(_props: StaticScreenProps<EditorParams>): ReactElement {
  const { person, loadStatus } = useFavoritePerson();
  const { closeScreen } = useRouteActions();
  const form = useFavoritePersonForm(closeScreen);

  function handleRemoved(): void {
    form.discardDraft();
    closeScreen();
  }

  const footer = (
    <>
      <SaveErrorNotice error={form.saveError} />
      {form.hasPhotoFailed && <Notice message={translate('favoritePerson.editor.photoFailed')} />}
      {form.hasUnsavedChanges && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {translate('favoritePerson.editor.unsaved')}
        </AppText>
      )}
      <Button label={translate('common.save')} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen footer={loadStatus === 'ready' && footer}>
      <LoadGate status={loadStatus}>
        {!person && <ReadProblemNotice />}
        <AppText color="textMuted">
          {`${translate('favoritePerson.purpose')} ${translate('favoritePerson.editor.privacy')}`}
        </AppText>
        <PhotoField
          name={form.nameField.value}
          photoUri={form.photoUri}
          onChange={form.setPhotoUri}
        />
        {form.isPhotoMissing && (
          <Notice message={translate('favoritePerson.editor.photoMissing')} />
        )}
        <TextField
          {...form.nameField}
          label={translate('favoritePerson.editor.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          {...form.phoneField}
          label={translate('favoritePerson.editor.phone')}
          hint={translate('favoritePerson.editor.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="off"
        />
        {person && <RemovePersonButton name={person.name} onRemoved={handleRemoved} />}
      </LoadGate>
    </Screen>
  );
}
