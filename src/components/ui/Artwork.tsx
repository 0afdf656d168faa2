import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A decorative image that covers its parent. */
export function Artwork(props: ImageProps): ReactElement {
  return <Image accessibilityLabel="" style={StyleSheet.absoluteFill} {...props} />;
}
