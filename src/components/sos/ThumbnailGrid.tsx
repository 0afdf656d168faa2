import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../ui/Touchable';
import { GalleryImage } from './GalleryImage';
import type { GalleryItem } from './galleryItems';

interface ThumbnailGridProps {
  label: string;
  items: readonly GalleryItem[];
  selectedId: string;
  onSelect(item: GalleryItem): void;
}

export function ThumbnailGrid({
  label,
  items,
  selectedId,
  onSelect,
}: ThumbnailGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {items.map((item) => (
        <Touchable
          key={item.id}
          label={item.name}
          role="radio"
          aria-checked={item.id === selectedId}
          onPress={() => onSelect(item)}
          className={`aspect-square w-[19.99%] rounded-button border-2 p-0.5 ${item.id === selectedId ? 'border-primary' : 'border-transparent'}`}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-tile bg-input">
            <GalleryImage isThumbnail item={item} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
