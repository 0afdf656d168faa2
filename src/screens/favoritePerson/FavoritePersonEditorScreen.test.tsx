import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const OLD_PHOTO_URI = 'file:///old.jpg';
const NEW_PHOTO_URI = 'file:///new.jpg';

async function openEditor(setUp?) {
  const context = await renderApp({ route: { name: 'Settings' }, setUp });
  context.services.photoPicker.result = [NEW_PHOTO_URI];
  await pressControl(/^Pessoa favorita/);
  return context;
}

async function seedPersonWithPhoto(context) {
  const photoId = await context.services.mediaStore.save(OLD_PHOTO_URI);
  await seedFavoritePerson(context, { photoId });
}

async function fillForm(phone = '11 9 1234-5678') {
  await fillField('Nome', 'Mari Costa');
  await fillField('Telefone com DDD', phone);
}

function listPhotoUris(services) {
  return [...services.mediaStore.urisById.values()];
}

function queryInitials() {
  return screen.queryAllByText('MC', { includeHiddenElements: true });
}

it('stores the name, the E.164 number and the photo id, and returns to Ajustes', async () => {
  const { services, repositories } = await openEditor();

  await fillForm();
  await pressControl('Escolher foto');
  await pressControl('Salvar');

  const person = await repositories.favoritePerson.readValue();
  expect(person).toMatchObject({ name: 'Mari Costa', phone: '+5511912345678' });
  expect(await services.mediaStore.get(person.photoId)).toBe(NEW_PHOTO_URI);
  expect(screen.getByRole('button', { name: 'Pessoa favorita. Mari Costa' })).toBeOnTheScreen();
});

it('reports a missing area code and keeps the typed name', async () => {
  const { repositories } = await openEditor();

  await fillForm('91234-5678');
  await pressControl('Salvar');

  expect(screen.getByText(/^Falta o DDD/)).toBeOnTheScreen();
  expect(screen.queryByText(/Não foi possível salvar/)).toBeNull();
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Mari Costa');
  expect(await repositories.favoritePerson.readValue()).toBeNull();
});

it('reports both blank fields at once', async () => {
  await openEditor();

  await pressControl('Salvar');

  expect(screen.getByText(/Este campo está vazio/)).toBeOnTheScreen();
  expect(screen.getByText('Escreva o número de telefone.')).toBeOnTheScreen();
});

it('keeps the drafts after Back and states that they are unsaved', async () => {
  await openEditor();
  await fillForm('11 9');
  await pressControl('Escolher foto');

  await pressControl('Voltar');
  await pressControl(/^Pessoa favorita/);

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Mari Costa');
  expect(screen.getByLabelText('Telefone com DDD')).toHaveDisplayValue('11 9');
  expect(screen.getByRole('button', { name: 'Trocar foto' })).toBeOnTheScreen();
  expect(screen.getByText('Há alterações que ainda não foram salvas.')).toBeOnTheScreen();
});

it('saves neither a removed photo nor a changed number after their draft is discarded', async () => {
  const { services, repositories } = await openEditor(seedPersonWithPhoto);
  await pressControl('Remover foto');
  await fillField('Telefone com DDD', '21 98765-4321');
  await pressControl('Voltar');
  await pressControl(/^Pessoa favorita/);

  await pressControl('Descartar alterações');
  await fillField('Nome', 'Mariana');
  await pressControl('Salvar');

  expect(await repositories.favoritePerson.readValue()).toMatchObject({
    name: 'Mariana',
    phone: '+5511912345678',
  });
  expect(listPhotoUris(services)).toEqual([OLD_PHOTO_URI]);
});

it('stores a note that is made of suggestions', async () => {
  const { repositories } = await openEditor(seedFavoritePerson);

  await pressControl('Adicionar: Mora perto.');
  await pressControl('Adicionar: Prefere mensagem.');
  await pressControl('Salvar');

  expect((await repositories.favoritePerson.readValue()).note).toBe(
    'Mora perto. Prefere mensagem.',
  );
});

it('stores one photo on a double tap', async () => {
  const { services } = await openEditor();
  await fillForm();
  await pressControl('Escolher foto');

  const saveButton = screen.getByRole('button', { name: 'Salvar' });
  const savePhoto = jest.spyOn(services.mediaStore, 'save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(savePhoto).toHaveBeenCalledTimes(1);
});

it('closes only the editor when a slow save ends behind Crisis', async () => {
  const { services } = await openEditor();
  services.mediaStore.save = () => new Promise((resolve) => setTimeout(resolve, 5000, 'photo'));
  await fillForm();
  await pressControl('Escolher foto');
  await pressControl('Salvar');

  await pressControl(/Linha de apoio em crise/);
  await advanceTime(5000);
  await pressControl('Agora não');

  expect(screen.getByRole('button', { name: 'Pessoa favorita. Mari Costa' })).toBeOnTheScreen();
});

describe('the photo', () => {
  it('falls back to initials when the picker is refused', async () => {
    const { services } = await openEditor(seedFavoritePerson);
    services.photoPicker.result = new Error('Simulated denied permission');

    await pressControl('Escolher foto');

    expect(screen.getByText(/As fotos do celular não abriram/)).toBeOnTheScreen();
    expect(queryInitials()).not.toHaveLength(0);
  });

  it('falls back to initials when it cannot be stored, and the person is saved', async () => {
    const { services, repositories } = await openEditor();
    services.mediaStore.isFull = true;

    await fillForm();
    await pressControl('Escolher foto');
    await pressControl('Salvar');

    expect(screen.getByText(/foram salvos, mas a foto nova não/)).toBeOnTheScreen();
    expect(queryInitials()).not.toHaveLength(0);
    expect(await repositories.favoritePerson.readValue()).toMatchObject({ photoId: null });
  });

  it('falls back to initials when its file is missing', async () => {
    await openEditor((context) => seedFavoritePerson(context, { photoId: 'missing' }));

    expect(screen.getByText(/A foto não está mais neste celular/)).toBeOnTheScreen();
    expect(queryInitials()).not.toHaveLength(0);
  });

  it('loads from its new path after the documents directory changes', async () => {
    const { services } = await openEditor(seedPersonWithPhoto);
    const [photoId] = services.mediaStore.urisById.keys();
    screen.unmount();
    services.mediaStore.urisById.set(photoId, 'file:///moved/old.jpg');

    await renderApp({ services, route: { name: 'FavoritePerson' } });

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///moved/old.jpg' });
  });

  it.each([
    ['stays when only the name changes', () => fillField('Nome', 'Mariana'), [OLD_PHOTO_URI]],
    ['replaces the previous file', () => pressControl('Trocar foto'), [NEW_PHOTO_URI]],
    ['is deleted on request', () => pressControl('Remover foto'), []],
  ])('%s', async (_description, editForm, expectedUris) => {
    const { services } = await openEditor(seedPersonWithPhoto);

    await editForm();
    await pressControl('Salvar');

    expect(listPhotoUris(services)).toEqual(expectedUris);
  });

  it('stays as it was when the record cannot be written', async () => {
    const { services } = await openEditor(seedPersonWithPhoto);
    services.storage.isFull = true;

    await pressControl('Trocar foto');
    await pressControl('Salvar');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(listPhotoUris(services)).toEqual([OLD_PHOTO_URI]);
  });
});

it('keeps the person until the removal is confirmed', async () => {
  const { repositories } = await openEditor(seedFavoritePerson);

  await pressControl('Remover pessoa favorita');

  expect(await repositories.favoritePerson.readValue()).not.toBeNull();
});

it('removes the person and the photo after a confirmation', async () => {
  const { services, repositories } = await openEditor(seedPersonWithPhoto);
  await pressControl('Remover pessoa favorita');

  await pressControl('Remover');

  expect(await repositories.favoritePerson.readValue()).toBeNull();
  expect(listPhotoUris(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Pessoa favorita. Ninguém ainda' })).toBeOnTheScreen();
});
