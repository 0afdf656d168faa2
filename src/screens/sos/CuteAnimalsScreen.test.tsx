import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'CuteAnimals' };
const ADD = 'Adicionar fotos';
const MISSING = /^Esta foto não abriu/;

function renderGallery(photoCount = 0) {
  return renderApp({
    route,
    async setUp({ services, repositories }) {
      for (let index = 0; index < photoCount; index++) {
        const id = await services.mediaStore.save(`file:///old/${index}.jpg`);
        await repositories.galleryPhotos.saveRecord({ id });
      }
    },
  });
}

function getPhotoImages() {
  return screen.UNSAFE_getAllByType(Image).filter(({ props }) => /^file:/.test(props.source));
}

async function removeFirstPhoto() {
  await pressControl('Sua foto 1', 'radio');
  await pressControl('Remover esta foto');
  await pressControl('Remover');
}

describe('the illustrations', () => {
  it('are ten on a fresh install', async () => {
    await renderGallery();

    expect(screen.getAllByRole('radio')).toHaveLength(10);
    expect(screen.getByRole('img', { name: /^Uma capivara/ })).toBeOnTheScreen();
  });

  it('wrap around from the first to the last', async () => {
    await renderGallery();

    await pressControl('Anterior');

    expect(screen.getByText('10 de 10')).toBeOnTheScreen();
  });

  it('wrap around from the last to the first', async () => {
    await renderGallery();
    await pressControl('Mico-leão-dourado', 'radio');

    await pressControl('Próxima');

    expect(screen.getByText('1 de 10')).toBeOnTheScreen();
  });

  it('open from a thumbnail, are announced and cannot be removed', async () => {
    const { services } = await renderGallery();

    await pressControl('Raposa', 'radio');

    expect(screen.getByRole('img', { name: /^Uma raposa/ })).toBeOnTheScreen();
    expect(services.accessibility.announcements.at(-1)).toMatch(/^Uma raposa/);
    expect(screen.queryByRole('button', { name: /Remover/ })).toBeNull();
  });

  it('work when the photo list cannot be read', async () => {
    await renderApp({
      route,
      setUp: failReads(/galleryPhotos/),
    });

    await pressControl('Próxima');

    expect(screen.getByText('2 de 10')).toBeOnTheScreen();
    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ADD })).toBeNull();
  });
});

describe('adding photos', () => {
  it('stores only their MediaStore ids', async () => {
    const { services, repositories } = await renderGallery();
    services.photoPicker.result = ['file:///a.jpg', 'file:///b.jpg'];

    await pressControl(ADD);

    const expectedRecords = [...services.mediaStore.urisById.keys()].map((id) => ({ id }));
    expect(await repositories.galleryPhotos.readAll()).toEqual(expectedRecords);
    expect([...services.storage.values.values()].join()).not.toContain('file:');
    expect(screen.getByText('2 fotos foram adicionadas.')).toBeOnTheScreen();
  });

  it('shows no notice on cancel', async () => {
    await renderGallery();

    await pressControl(ADD);

    expect(screen.queryByText(/adicionada|Não foi/)).toBeNull();
  });

  it('keeps the other photos when one fails', async () => {
    const { services, repositories } = await renderGallery();
    services.photoPicker.result = ['file:///a.jpg', 'file:///b.jpg'];
    jest.spyOn(services.mediaStore, 'save').mockRejectedValueOnce(new Error('Disk is full'));

    await pressControl(ADD);

    expect(await repositories.galleryPhotos.readAll()).toHaveLength(1);
    expect(screen.getByText('Uma foto foi adicionada.')).toBeOnTheScreen();
    expect(screen.getByText(/^Uma foto não foi salva/)).toBeOnTheScreen();
  });

  it('leaves no file when the record cannot be written', async () => {
    const { services } = await renderGallery();
    services.photoPicker.result = ['file:///a.jpg'];
    services.storage.isFull = true;

    await pressControl(ADD);

    expect(services.mediaStore.urisById.size).toBe(0);
    expect(screen.getByText(/^Não foi possível salvar/)).toBeOnTheScreen();
  });

  it('reports when the picker fails', async () => {
    const { services } = await renderGallery();
    services.photoPicker.result = new Error('No picker activity');

    await pressControl(ADD);

    expect(screen.getByText(/^Não foi possível abrir as fotos/)).toBeOnTheScreen();
  });

  it('states that 7 of 55 photos were left out when 48 fit', async () => {
    const { services } = await renderGallery(2);
    services.photoPicker.result = Array.from({ length: 55 }, (_, index) => `file:///${index}.jpg`);

    await pressControl(ADD);

    expect(screen.getByText('48 fotos foram adicionadas.')).toBeOnTheScreen();
    expect(screen.getByText(/^7 fotos ficaram de fora/)).toBeOnTheScreen();
  });

  it('stops at 50 when the picker returns more', async () => {
    const { services, repositories } = await renderGallery(49);
    services.photoPicker.result = ['file:///a.jpg', 'file:///b.jpg'];

    await pressControl(ADD);

    expect(await repositories.galleryPhotos.readAll()).toHaveLength(50);
    expect(screen.getByText(/que é o limite/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ADD })).toBeNull();
  });
});

describe('a stored photo', () => {
  it('still loads after the path of the documents directory changes', async () => {
    const { services } = await renderGallery(1);
    screen.unmount();
    const { urisById } = services.mediaStore;
    urisById.forEach((uri, id) => urisById.set(id, uri.replace('/old/', '/new/')));

    await renderApp({ route, services });

    expect(getPhotoImages().map(({ props }) => props.source)).toEqual(['file:///new/0.jpg']);
  });

  it('is cached neither as a thumbnail nor in the viewer', async () => {
    await renderGallery(1);

    await pressControl('Sua foto 1', 'radio');

    expect(getPhotoImages().map(({ props }) => props.cachePolicy)).toEqual(['none', 'none']);
  });

  it('gets a notice when its file is missing', async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.galleryPhotos.saveRecord({ id: 'missing' }),
    });

    await pressControl('Sua foto 1', 'radio');

    expect(screen.getByText(MISSING)).toBeOnTheScreen();
  });

  it('gets a notice when its file cannot be decoded', async () => {
    await renderGallery(1);
    await pressControl('Sua foto 1', 'radio');

    act(() => getPhotoImages()[0].props.onError());

    expect(screen.getByText(MISSING)).toBeOnTheScreen();
  });

  it('is removed with its file after a confirmation', async () => {
    const { services, repositories } = await renderGallery(2);

    await removeFirstPhoto();

    expect([...services.mediaStore.urisById.values()]).toEqual(['file:///old/1.jpg']);
    expect(await repositories.galleryPhotos.readAll()).toHaveLength(1);
    expect(screen.getByText('A foto foi removida.')).toBeOnTheScreen();
  });

  it('is kept when the removal is cancelled', async () => {
    const { services } = await renderGallery(1);
    await pressControl('Sua foto 1', 'radio');

    await pressControl('Remover esta foto');
    await pressControl('Cancelar');

    expect(services.mediaStore.urisById.size).toBe(1);
  });

  it('is kept, with a notice, when its file cannot be removed', async () => {
    const { services, repositories } = await renderGallery(1);
    jest.spyOn(services.mediaStore, 'remove').mockRejectedValue(new Error('File is locked'));

    await removeFirstPhoto();

    expect(await repositories.galleryPhotos.readAll()).toHaveLength(1);
    expect(screen.getByText(/^Não foi possível remover/)).toBeOnTheScreen();
  });
});
