import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pressControl, renderApp } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { deviceMediaStore } from './mediaStore';
import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const route = { name: 'CuteAnimals' };
const ADD = 'Adicionar fotos';
const CAMERA_PHOTO = { width: 4000, height: 3000, location: '-23.55,-46.63' };
const photoDirectory = new Directory(Paths.document, 'photos');

/** An image file holds its size and metadata as JSON. */
function writeImage(directoryName, image) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, `${directory.list().length}.jpg`);
  file.write(JSON.stringify(image));
  return { uri: file.uri };
}

/** The native context decodes only pixels, so a saved image has no metadata. */
function createManipulatorContext(uri) {
  let targetWidth;
  return {
    release: jest.fn(),
    resize: ({ width }) => (targetWidth = width),
    async renderAsync() {
      const source = JSON.parse(await new File(uri).text());
      if (!source) throw new Error('Could not load the image');
      const width = targetWidth ?? source.width;
      const size = { width, height: (source.height * width) / source.width };
      return {
        ...size,
        release: jest.fn(),
        saveAsync: async () => writeImage('ImageManipulator', size),
      };
    },
  };
}

function pickImages(...images) {
  launchImageLibraryAsync.mockImplementation(async () => ({
    canceled: false,
    assets: images.map((image) => writeImage('ImagePicker', image)),
  }));
}

function renderGallery() {
  return renderWithDeviceServices(
    { photoPicker: devicePhotoPicker, mediaStore: deviceMediaStore },
    { route },
  );
}

async function renderGalleryWithPhoto() {
  pickImages(CAMERA_PHOTO);
  const app = await renderGallery();
  await pressControl(ADD);
  return app;
}

beforeEach(async () => {
  photoDirectory.create({ intermediates: true, idempotent: true });
  await deviceMediaStore.removeAll();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

it('stores a picked photo downscaled and without its location', async () => {
  await renderGalleryWithPhoto();

  const images = photoDirectory.list().map((file) => JSON.parse(file.textSync()));
  expect(images).toEqual([{ width: 1280, height: 960 }]);
  expect(screen.getByText('Uma foto foi adicionada.')).toBeOnTheScreen();
});

it('shows the stored file after a restart', async () => {
  const { services } = await renderGalleryWithPhoto();
  screen.unmount();

  await renderApp({ route, services });

  const sources = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
  expect(sources).toContain(photoDirectory.list()[0].uri);
});

it('deletes the file of a removed photo', async () => {
  await renderGalleryWithPhoto();
  await pressControl('Sua foto 1', 'radio');

  await pressControl('Remover esta foto');
  await pressControl('Remover');

  expect(photoDirectory.list()).toEqual([]);
});

it('stores nothing, and shows no notice, after a cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderGallery();

  await pressControl(ADD);

  expect(photoDirectory.list()).toEqual([]);
  expect(screen.queryByText(/adicionada|Não foi|não foi/)).toBeNull();
});

it('shows a notice when the picker fails', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to resolve activity'));
  await renderGallery();

  await pressControl(ADD);

  expect(screen.getByText(/^Não foi possível abrir as fotos/)).toBeOnTheScreen();
});

it('keeps the other photos when one cannot be decoded', async () => {
  pickImages(null, CAMERA_PHOTO);
  await renderGallery();

  await pressControl(ADD);

  expect(photoDirectory.list()).toHaveLength(1);
  expect(screen.getByText(/^Uma foto não foi salva/)).toBeOnTheScreen();
});
