import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useGalleryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

interface RemovePhotoControlProps {
  photoId: string;
  onRemoved(): void;
}

export function RemovePhotoControl({ photoId, onRemoved }: RemovePhotoControlProps): ReactElement {
  const removePhoto = useGalleryStore((state) => state.removePhoto);

  return (
    <ConfirmedAction
      isClosedOnConfirm
      question={translate('sos.gallery.removeQuestion')}
      confirmLabel={translate('sos.gallery.removeConfirm')}
      onConfirm={() => removePhoto(photoId).then(onRemoved)}
      renderError={() => <Notice tone="crisis" message={translate('sos.gallery.removeFailed')} />}
      renderTrigger={(showQuestion) => (
        <TextLink icon={Trash} label={translate('sos.gallery.remove')} onPress={showQuestion} />
      )}
    />
  );
}
