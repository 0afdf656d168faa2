import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GalleryImage } from './GalleryImage';
import type { GalleryItem } from './galleryItems';

interface GalleryViewerProps {
  item: GalleryItem;
  index: number;
  itemCount: number;
  onStep(offset: -1 | 1): void;
}

export function GalleryViewer({
  item,
  index,
  itemCount,
  onStep,
}: GalleryViewerProps): ReactElement {
  const { isLargeText } = useAppearance();
  const buttonClass = isLargeText ? 'grow-0' : 'flex-1';
  return (
    <>
      <Card variant="flush">
        <View
          accessible
          role="img"
          aria-label={item.description}
          className="aspect-square w-full items-center justify-center bg-input"
        >
          <GalleryImage key={item.id} item={item} />
        </View>
        <View
          className={`gap-x-3 px-4 py-3 ${isLargeText ? 'flex-col' : 'flex-row items-center justify-between'}`}
        >
          <AppText variant="heading" className="shrink">
            {item.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {translate('sos.gallery.position', { position: index + 1, total: itemCount })}
          </AppText>
        </View>
      </Card>
      <View className={isLargeText ? 'flex-col-reverse gap-2' : 'flex-row gap-2'}>
        <Button
          isRepeatable
          variant="secondary"
          label={translate('sos.gallery.previous')}
          onPress={() => onStep(-1)}
          className={buttonClass}
        />
        <Button
          isRepeatable
          variant="secondary"
          label={translate('sos.gallery.next')}
          onPress={() => onStep(1)}
          className={buttonClass}
        />
      </View>
    </>
  );
}
