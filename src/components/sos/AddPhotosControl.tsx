import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';

import { GALLERY_PHOTO_MAX_COUNT } from '../../constants/limits';
import { logError } from '../../domain/common/logError';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useGalleryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { StorageError } from '../../repositories/storageError';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

interface ImportResult {
  addedCount: number;
  /** Counts the picked photos that exceeded `GALLERY_PHOTO_MAX_COUNT`. */
  excessCount: number;
  errors: unknown[];
}

/** Picks photos and stores them one by one, so that one failure does not lose the others. */
export function AddPhotosControl(): ReactElement {
  const { photoPicker } = useServices();
  const addPhoto = useGalleryStore((state) => state.addPhoto);
  const freeCount = useGalleryStore(({ photos }) => GALLERY_PHOTO_MAX_COUNT - photos.length);
  const [isSaving, setIsSaving] = useState(false);
  const [result, setResult] = useState<ImportResult | null>(null);

  const photoImport = useAction(async () => {
    setResult(null);
    // Some Android pickers ignore the selection limit.
    const pickedUris = await photoPicker.pickPhotos(freeCount);
    const uris = pickedUris.slice(0, freeCount);
    const errors: unknown[] = [];
    setIsSaving(true);
    for (const uri of uris) await addPhoto(uri).catch((error: unknown) => errors.push(error));
    errors.forEach((error) => logError('Adding a gallery photo', error));
    setIsSaving(false);
    setResult({
      addedCount: uris.length - errors.length,
      excessCount: pickedUris.length - uris.length,
      errors,
    });
  });

  const { addedCount = 0, excessCount = 0, errors = [] } = result ?? {};
  const storageError = errors.find((error) => error instanceof StorageError);
  // The result is rendered above the button, because the button can be at the bottom of the
  // viewport.
  return (
    <>
      {addedCount > 0 && (
        <StatusLine message={translate('sos.gallery.added', { count: addedCount })} />
      )}
      {excessCount > 0 && (
        <Notice
          message={translate('sos.gallery.leftOut', {
            count: excessCount,
            maxCount: GALLERY_PHOTO_MAX_COUNT,
          })}
        />
      )}
      {storageError && <SaveErrorNotice error={storageError} />}
      {errors.length > 0 && !storageError && (
        <Notice
          tone="crisis"
          message={translate('sos.gallery.notSaved', { count: errors.length })}
        />
      )}
      {photoImport.error && (
        <Notice tone="crisis" message={translate('sos.gallery.pickerFailed')} />
      )}
      {freeCount > 0 ? (
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={translate(isSaving ? 'sos.gallery.adding' : 'sos.gallery.add')}
          isDisabled={isSaving}
          onPress={photoImport.runAction}
        />
      ) : (
        <Notice
          isStatic
          message={translate('sos.gallery.full', { maxCount: GALLERY_PHOTO_MAX_COUNT })}
        />
      )}
    </>
  );
}
