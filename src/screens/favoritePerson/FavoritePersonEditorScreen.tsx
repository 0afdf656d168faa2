import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ContactFields } from '../../components/contact/ContactFields';
import { PhotoField } from '../../components/favoritePerson/PhotoField';
import { useFavoritePersonForm } from '../../components/favoritePerson/useFavoritePersonForm';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useFavoritePerson } from '../../hooks/useFavoritePerson';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useFavoritePersonStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** `isDark` is set when the editor opens from a dark screen. */
type EditorParams = { isDark?: boolean } | undefined;

export function FavoritePersonEditorScreen(_props: StaticScreenProps<EditorParams>): ReactElement {
  const { person, photoUri, loadStatus } = useFavoritePerson();
  const removePerson = useFavoritePersonStore((state) => state.removePerson);
  const { closeScreen } = useRouteActions();
  const { form, hasPhotoFailed } = useFavoritePersonForm(person, closeScreen);
  const { name, newPhotoUri } = form.value;
  const isPhotoUnchanged = newPhotoUri === undefined;

  return (
    <Screen
      footer={
        loadStatus === 'ready' && (
          <Button label={translate('common.save')} onPress={form.submitForm} />
        )
      }
    >
      <LoadGate status={loadStatus}>
        {!person && <ReadProblemNotice />}
        <DraftNotice draft={form} />
        <AppText color="textMuted">
          {`${translate('favoritePerson.purpose')} ${translate('contact.form.privacy')}`}
        </AppText>
        <PhotoField
          name={name}
          photoUri={isPhotoUnchanged ? photoUri : newPhotoUri}
          onChange={(uri) =>
            form.setFields({ newPhotoUri: uri ?? (person?.photoId ? null : undefined) })
          }
        />
        {isPhotoUnchanged && person?.photoId && !photoUri && (
          <Notice message={translate('favoritePerson.editor.photoMissing')} />
        )}
        {hasPhotoFailed && <Notice message={translate('favoritePerson.editor.photoFailed')} />}
        <ContactFields getField={form.getField} />
        <FormFeedback form={form} />
        {person && (
          <RemoveControl
            label={translate('favoritePerson.editor.remove')}
            question={translate('favoritePerson.editor.removeQuestion', { name: person.name })}
            confirmLabel={translate('contact.form.removeConfirm')}
            failureMessage={translate('contact.form.removeFailed')}
            onRemove={() => removePerson().then(form.discardDraft).then(closeScreen)}
          />
        )}
      </LoadGate>
    </Screen>
  );
}
