import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { deviceMediaStore } from './mediaStore';

const ENCODED_URI = 'file:///cache/encoded.jpg';
const mockUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    create() {
      mockUris.add(this.uri);
    }
    delete() {
      if (!mockUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      this.delete();
      destination.create();
    }
    list() {
      return [...mockUris]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new Entry(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      mockUris.add(ENCODED_URI);
      return { uri: ENCODED_URI };
    }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  mockUris.clear();
  Paths.document = 'file:///container-a';
  mockSourceImage(800, 600);
});

describe('deviceMediaStore', () => {
  it('finds a photo after the path of the documents directory changes', async () => {
    const id = await deviceMediaStore.save('file:///picked.heic');
    const movedUris = [...mockUris].map((uri) => uri.replace('container-a', 'container-b'));
    mockUris.clear();
    movedUris.forEach((uri) => mockUris.add(uri));
    Paths.document = 'file:///container-b';

    expect(await deviceMediaStore.get(id)).toBe(`file:///container-b/photos/${id}.jpg`);
  });

  it.each([
    [4000, 3000, [[{ width: 1280 }]]],
    [3000, 4000, [[{ height: 1280 }]]],
    [800, 600, []],
  ])(
    're-encodes a %i × %i image at no more than 1280 pixels',
    async (width, height, expectedCalls) => {
      const { context, image } = mockSourceImage(width, height);

      await deviceMediaStore.save('file:///picked.heic');

      expect(context.resize.mock.calls).toEqual(expectedCalls);
      expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
      expect(mockUris.has(ENCODED_URI)).toBe(false);
    },
  );

  it('rejects, stores nothing and releases its bitmaps on a full disk', async () => {
    const { context, image } = mockSourceImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(deviceMediaStore.save('file:///picked.heic')).rejects.toThrow('No space');

    expect(mockUris.size).toBe(0);
    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });

  it('returns null for a removed photo, which can be removed again', async () => {
    const id = await deviceMediaStore.save('file:///picked.heic');

    await deviceMediaStore.remove(id);
    await deviceMediaStore.remove(id);

    expect(await deviceMediaStore.get(id)).toBeNull();
  });

  it('keeps the directory when it removes all photos', async () => {
    await deviceMediaStore.save('file:///first.heic');
    await deviceMediaStore.save('file:///second.heic');

    await deviceMediaStore.removeAll();

    expect([...mockUris]).toEqual(['file:///container-a/photos']);
  });
});
