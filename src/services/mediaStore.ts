import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_DIRECTORY_NAME } from '../constants/photoDirectory';

const PHOTO_MAX_SIZE = 1280;
const JPEG_QUALITY = 0.8;

export interface MediaStore {
  /** Stores a copy of the image at `uri` and returns its id. Rejects when storage is full. */
  save(uri: string): Promise<string>;
  /** Returns a URI for this launch, or null when the file is missing. */
  get(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(id: string): File {
  return new File(getPhotoDirectory(), `${id}.jpg`);
}

/** Downscales the image and re-encodes it, which drops EXIF data such as the location. */
async function encodePhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Each object holds a native bitmap, so it is released explicitly instead of by garbage
  // collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO_MAX_SIZE) {
      context.resize(width > height ? { width: PHOTO_MAX_SIZE } : { height: PHOTO_MAX_SIZE });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const deviceMediaStore: MediaStore = {
  async save(uri) {
    const id = randomUUID();
    const encodedFile = await encodePhoto(uri);
    getPhotoDirectory().create({ idempotent: true });
    await encodedFile.move(getPhotoFile(id));
    return id;
  },
  async get(id) {
    const file = getPhotoFile(id);
    return file.exists ? file.uri : null;
  },
  async remove(id) {
    const file = getPhotoFile(id);
    if (file.exists) file.delete();
  },
  async removeAll() {
    // The directory is kept, because the iCloud backup exclusion is an attribute of it.
    const directory = getPhotoDirectory();
    if (directory.exists) directory.list().forEach((entry) => entry.delete());
  },
};
