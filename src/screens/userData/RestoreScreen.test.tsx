import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../dev/fakes/fakeFiles';
import fixture from '../../../test/fixtures/export-v1.json';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { getDefaultCompanion } from '../../domain/companion/companion';
import { readUserData } from '../../repositories/userDataRepository';

const text = JSON.stringify(fixture);

async function pickFile(pickedFile = createPickedFile(text), setup = {}) {
  const app = await renderApp({ route: { name: 'Restore' }, ...setup });
  const initialValues = new Map(app.services.storage.values);
  app.services.files.pickedFile = pickedFile;
  await pressControl('Escolher arquivo');
  return { ...app, initialValues };
}

describe('on first run', () => {
  it('ends in Home with the companion and settings of the file', async () => {
    const { services, repositories } = await renderApp({ isFirstRun: true });
    services.files.pickedFile = createPickedFile(text);

    await pressControl('Restaurar dados de outro celular');
    await pressControl('Escolher arquivo');
    await pressControl('Restaurar');

    expect(screen.getByText('Olá, Ana.')).toBeOnTheScreen();
    expect(screen.getByText('Paçoca está aqui com você.')).toBeOnTheScreen();
    expect((await readUserData(services.storage)).data).toEqual(fixture.data);
    expect(await repositories.firstRunCompleted.hasValue()).toBe(true);
  });

  it('does not close Crisis when the restore ends behind it', async () => {
    const { services } = await pickFile(undefined, { isFirstRun: true });
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      await setItem(key, value);
    });

    await pressControl('Restaurar');
    await pressControl(/Linha de apoio em crise/);
    await advanceTime(5000);
    expect(screen.queryByText('Olá, Ana.')).toBeNull();

    await pressControl('Voltar');
    expect(screen.getByText('Olá, Ana.')).toBeOnTheScreen();
  });

  it('leaves the reminder off, and says so, without the permission', async () => {
    const setUp = ({ services }) => (services.reminders.isPermissionGranted = false);
    const { repositories } = await pickFile(undefined, { isFirstRun: true, setUp });
    expect(screen.getByText(/precisa de permissão neste celular/)).toBeOnTheScreen();

    await pressControl('Restaurar');

    expect(await repositories.settings.readFields()).toEqual({
      ...fixture.data.settings,
      isReminderEnabled: undefined,
    });
  });
});

describe('in Ajustes', () => {
  it('shows what it found before it writes', async () => {
    const { services, initialValues } = await pickFile();

    expect(screen.getByText('Criado em 11 de janeiro de 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humor e energia. 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pessoa favorita. João')).toBeOnTheScreen();
    expect(services.storage.values).toEqual(initialValues);
  });

  it('restores the companion for a user who skipped restore on first run', async () => {
    const setUp = ({ repositories }) => repositories.companion.writeFields(getDefaultCompanion());
    await pickFile(undefined, { setUp });
    expect(screen.getByText(/Seu companheiro passa a ser Paçoca/)).toBeOnTheScreen();

    await pressControl('Restaurar');
    expect(screen.getByText('Os dados foram restaurados.')).toBeOnTheScreen();
    await pressControl('Ir para o Início');

    expect(screen.getByText('Paçoca está aqui com você.')).toBeOnTheScreen();
  });

  it('says that an incomplete file lacks data', async () => {
    await pickFile(createPickedFile(JSON.stringify({ ...fixture, isComplete: false })));

    expect(screen.getByText(/Essa parte não está nele/)).toBeOnTheScreen();
  });

  it('returns to the first step on Back', async () => {
    await pickFile();

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: 'Escolher arquivo' })).toBeOnTheScreen();
  });

  it('reports a failed write and finishes on a second attempt', async () => {
    const { services } = await pickFile();
    services.storage.isFull = true;
    await pressControl('Restaurar');
    expect(screen.getByText(/A restauração não terminou/)).toBeOnTheScreen();

    services.storage.isFull = false;
    await pressControl('Restaurar');

    expect((await readUserData(services.storage)).data).toEqual(fixture.data);
  });
});

describe('a refused file', () => {
  it.each([
    ['truncated', createPickedFile(text.slice(0, -40)), /está incompleto/],
    ['foreign', createPickedFile('{"items":[]}'), /não foi criado pela opção Exportar dados/],
    ['newer', createPickedFile(JSON.stringify({ ...fixture, version: 2 })), /versão mais nova/],
    ['invalid', createPickedFile(text.replace('"GAD7"', '"PHQ9"')), /tem dados alterados/],
    [
      'unreadable',
      { sizeBytes: 1, readText: () => Promise.reject(new Error()) },
      /abrir este arquivo/,
    ],
  ])('names the cause and changes nothing when it is %s', async (_name, file, expectedText) => {
    const { services, initialValues } = await pickFile(file);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(initialValues);
  });

  it('is not read when it exceeds 50 MB', async () => {
    const readText = jest.fn();

    await pickFile({ sizeBytes: 50_000_001, readText });

    expect(screen.getByText(/mais de 50 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('is not reported when the user cancels the picker', async () => {
    await pickFile(null);

    expect(screen.queryByText(/Nada mudou/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Escolher arquivo' })).toBeEnabled();
  });
});
