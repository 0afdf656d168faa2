import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/common/text';
import { AppText } from './AppText';
import { TINT_CLASSES, type Tone } from './tones';

interface AvatarProps {
  name: string;
  size: number;
  photoUri?: string | null;
  tone?: Tone;
}

/** Shows the photo, or the initials of `name` when there is none or it fails to load. */
export function Avatar({ name, size, photoUri, tone = 'accent' }: AvatarProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      {photoUri && photoUri !== failedUri ? (
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel=""
          cachePolicy="none"
          onError={() => setFailedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText variant={size >= 64 ? 'title' : 'heading'} color={tone} maxScale={1}>
          {getInitials(name) || Array.from(name)[0]}
        </AppText>
      )}
    </View>
  );
}
