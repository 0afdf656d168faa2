import type { ReactElement } from 'react';

import { useGalleryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { RemoveControl } from '../storage/RemoveControl';

interface RemovePhotoControlProps {
  photoId: string;
  onRemoved(): void;
}

export function RemovePhotoControl({ photoId, onRemoved }: RemovePhotoControlProps): ReactElement {
  const removePhoto = useGalleryStore((state) => state.removePhoto);

  return (
    <RemoveControl
      label={translate('sos.gallery.remove')}
      question={translate('sos.gallery.removeQuestion')}
      confirmLabel={translate('sos.gallery.removeConfirm')}
      failureMessage={translate('sos.gallery.removeFailed')}
      onRemove={() => removePhoto(photoId).then(onRemoved)}
    />
  );
}
