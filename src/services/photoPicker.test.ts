import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

describe('devicePhotoPicker', () => {
  it.each([
    [1, false],
    [12, true],
  ])(
    'asks for at most %i images and returns their URIs',
    async (maxCount, allowsMultipleSelection) => {
      launchImageLibraryAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: 'file:///a.jpg' }],
      });

      expect(await devicePhotoPicker.pickPhotos(maxCount)).toEqual(['file:///a.jpg']);
      expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
        mediaTypes: 'images',
        allowsMultipleSelection,
        selectionLimit: maxCount,
      });
    },
  );

  it('returns no URI on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickPhotos(5)).toEqual([]);
  });
});
