import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useGalleryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { InlineConfirmation } from '../ui/InlineConfirmation';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

interface RemovePhotoControlProps {
  photoId: string;
  onRemoved(): void;
}

export function RemovePhotoControl({ photoId, onRemoved }: RemovePhotoControlProps): ReactElement {
  const removePhoto = useGalleryStore((state) => state.removePhoto);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(async () => {
    setIsConfirming(false);
    await removePhoto(photoId);
    onRemoved();
  });

  if (isConfirming) {
    return (
      <InlineConfirmation
        message={translate('sos.gallery.removeQuestion')}
        confirmLabel={translate('sos.gallery.removeConfirm')}
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <>
      {removal.error && <Notice tone="crisis" message={translate('sos.gallery.removeFailed')} />}
      <TextLink
        icon={Trash}
        label={translate('sos.gallery.remove')}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}
