import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoPicker {
  /** Opens the system picker, which needs no permission. Returns no URI on cancel. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri }) => uri);
  },
};
