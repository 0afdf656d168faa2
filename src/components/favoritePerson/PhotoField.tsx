import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cleanText } from '../../domain/common/text';
import { useAction } from '../../hooks/useAction';
import { useAppearance } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';
import { PersonPicture } from './PersonPicture';

interface PhotoFieldProps {
  name: string;
  photoUri: string | null;
  onChange(photoUri: string | null): void;
}

export function PhotoField({ name, photoUri, onChange }: PhotoFieldProps): ReactElement {
  const { photoPicker } = useServices();
  const { isLargeText } = useAppearance();
  const pick = useAction(async () => {
    const [pickedUri] = await photoPicker.pickPhotos(1);
    if (pickedUri) onChange(pickedUri);
  });

  return (
    <>
      <Card className={isLargeText ? 'flex-col gap-2' : 'flex-row items-center gap-4'}>
        <PersonPicture name={cleanText(name)} photoUri={photoUri} size={96} />
        <View className="shrink">
          <TextLink
            icon={ImagePlus}
            label={translate(`favoritePerson.editor.${photoUri ? 'changePhoto' : 'addPhoto'}`)}
            onPress={pick.runAction}
          />
          {photoUri ? (
            <TextLink
              icon={Trash2}
              label={translate('favoritePerson.editor.removePhoto')}
              onPress={() => onChange(null)}
            />
          ) : (
            <AppText variant="caption" color="textMuted" className="pb-3">
              {translate('favoritePerson.editor.photoOptional')}
            </AppText>
          )}
        </View>
      </Card>
      {pick.error && <Notice message={translate('favoritePerson.editor.pickFailed')} />}
    </>
  );
}
