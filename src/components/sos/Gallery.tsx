import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { GALLERY_PHOTO_MAX_COUNT } from '../../constants/limits';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useScrollToView } from '../../hooks/useScrollToView';
import { useServices } from '../../hooks/useServices';
import { useGalleryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { LockedDataNotice } from '../lock/LockedDataNotice';
import { LoadGate } from '../storage/LoadGate';
import { ReadProblemNotice } from '../storage/ReadProblemNotice';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusLine } from '../ui/StatusLine';
import { AddPhotosControl } from './AddPhotosControl';
import { getIllustrationItems, getPhotoItems, type GalleryItem } from './galleryItems';
import { GalleryViewer } from './GalleryViewer';
import { RemovePhotoControl } from './RemovePhotoControl';
import { ThumbnailGrid } from './ThumbnailGrid';

/** The illustrations and the user's photos. The illustrations never wait for storage. */
export function Gallery(): ReactElement | null {
  const { accessibility } = useServices();
  const loadStatus = useLoadOnFocus(useGalleryStore((state) => state.loadPhotos));
  const isLocked = useIsLocked('private');
  const photos = useGalleryStore((state) => state.photos);
  const photoItems = isLocked ? [] : getPhotoItems(photos);
  const [illustrationItems] = useState(getIllustrationItems);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isRemovalShown, setIsRemovalShown] = useState(false);
  const [removalCount, setRemovalCount] = useState(0);
  const viewerRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  const items = [...illustrationItems, ...photoItems];
  // Removing the last photo selects the item before it.
  const index = Math.min(selectedIndex, items.length - 1);
  const item = items[index];
  if (!item) return null;

  function selectIndex(nextIndex: number): void {
    setSelectedIndex(nextIndex);
    setIsRemovalShown(false);
    const nextItem = items[nextIndex];
    if (nextItem) accessibility.announceMessage(nextItem.description);
  }

  function selectThumbnail(thumbnailItem: GalleryItem): void {
    selectIndex(items.indexOf(thumbnailItem));
    scrollToView(viewerRef);
  }

  function handleRemoved(): void {
    setIsRemovalShown(true);
    setRemovalCount((count) => count + 1);
  }

  return (
    <>
      <View ref={viewerRef} collapsable={false} className="gap-3">
        <GalleryViewer
          item={item}
          index={index}
          itemCount={items.length}
          onStep={(offset) => selectIndex((index + offset + items.length) % items.length)}
        />
        {item.source === null && <Notice isStatic message={item.description} />}
        {isRemovalShown && (
          <StatusLine key={removalCount} message={translate('sos.gallery.removed')} />
        )}
        {item.isPhoto && (
          <RemovePhotoControl key={item.id} photoId={item.id} onRemoved={handleRemoved} />
        )}
      </View>
      <ThumbnailGrid
        label={translate('sos.gallery.illustrations')}
        items={illustrationItems}
        selectedId={item.id}
        onSelect={selectThumbnail}
      />
      <SectionHeading
        title={translate('sos.gallery.ownPhotos')}
        subtitle={translate('sos.gallery.ownPhotosHint', { maxCount: GALLERY_PHOTO_MAX_COUNT })}
      />
      {isLocked ? (
        <LockedDataNotice kind="photos" />
      ) : (
        <LoadGate status={loadStatus} skeletonRowCount={1}>
          <ReadProblemNotice />
          {/* The key clears the result of the last import after a removal. */}
          <AddPhotosControl key={removalCount} />
          {photoItems.length > 0 && (
            <ThumbnailGrid
              label={translate('sos.gallery.ownPhotos')}
              items={photoItems}
              selectedId={item.id}
              onSelect={selectThumbnail}
            />
          )}
        </LoadGate>
      )}
    </>
  );
}
