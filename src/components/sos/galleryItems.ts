import { CUTE_ANIMAL_IDS } from '../../constants/animals';
import { CUTE_ANIMAL_IMAGES } from '../../constants/illustrations';
import { translate } from '../../i18n/translate';
import type { ResolvedPhoto } from '../../stores/galleryStore';

export interface GalleryItem {
  id: string;
  name: string;
  description: string;
  isPhoto: boolean;
  /** A bundled asset id or a photo's URI. Null for a photo whose file is missing. */
  source: number | string | null;
}

export function getIllustrationItems(): GalleryItem[] {
  return CUTE_ANIMAL_IDS.map((id) => ({
    id,
    name: translate(`sos.gallery.animals.${id}.name`),
    description: translate(`sos.gallery.animals.${id}.description`),
    isPhoto: false,
    source: CUTE_ANIMAL_IMAGES[id],
  }));
}

export function getPhotoItems(photos: readonly ResolvedPhoto[]): GalleryItem[] {
  return photos.map(({ id, uri }, index) => {
    const name = translate('sos.gallery.photoName', { position: index + 1 });
    const description = uri ? name : translate('sos.gallery.photoMissing');
    return { id, name, description, isPhoto: true, source: uri };
  });
}
