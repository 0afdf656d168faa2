import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { useGalleryStore } from '../../hooks/useStores';
import { Artwork } from '../ui/Artwork';
import { Icon } from '../ui/Icon';
import type { GalleryItem } from './galleryItems';

interface GalleryImageProps {
  item: GalleryItem;
  isThumbnail?: boolean;
}

/** Fills its parent with the picture of `item`, or shows an icon when its file is missing. */
export function GalleryImage({ item, isThumbnail = false }: GalleryImageProps): ReactElement {
  const markUnreadable = useGalleryStore((state) => state.markUnreadable);
  if (item.source === null) {
    return <Icon icon={ImageOff} color="textMuted" size={isThumbnail ? 22 : 48} />;
  }
  if (!item.isPhoto) return <Artwork source={item.source} />;
  return (
    <Artwork
      source={item.source}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      // Caching is disabled, because a cached copy would remain after the photo is removed.
      cachePolicy="none"
      enforceEarlyResizing={isThumbnail}
      onError={() => markUnreadable(item.id)}
    />
  );
}
