import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../dev/fakes/fakeFiles';
import { createResult } from '../../../dev/seeds/sampleDiary';
import { createFileText, restoreUserData } from '../../../dev/seeds/userData';
import { readExportedData } from '../../../test/exportAndRestore';
import fixture from '../../../test/fixtures/export-v1.json';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { getDefaultCompanion } from '../../domain/companion/companion';

const text = JSON.stringify(fixture);

async function pickFile(pickedFile = createPickedFile(text), setup = {}) {
  const app = await renderApp({ route: { name: 'Restore' }, ...setup });
  const initialValues = new Map(app.services.storage.values);
  app.services.files.pickedFile = pickedFile;
  await pressControl('Escolher arquivo');
  return { ...app, initialValues };
}

function pickOverFixture(changeData, setUp) {
  return pickFile(createPickedFile(createFileText({ ...fixture.data, ...changeData })), {
    async setUp(context) {
      await restoreUserData(context.repositories, fixture.data, { isFirstRun: false });
      await setUp?.(context);
    },
  });
}

function delayWrites({ storage }, keyPart, durationMs) {
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    if (key.includes(keyPart)) await new Promise((resolve) => setTimeout(resolve, durationMs));
    await setItem(key, value);
  };
}

describe('on first run', () => {
  async function restoreOnFirstRun(setUp) {
    const app = await renderApp({ isFirstRun: true, setUp });
    app.services.files.pickedFile = createPickedFile(text);
    await pressControl(/^Restaurar dados/);
    await pressControl('Escolher arquivo');
    await pressControl('Restaurar');
    return app;
  }

  const denyPermission = ({ services }) => (services.reminders.isPermissionGranted = false);

  it('stores the whole file and completes first run', async () => {
    const { repositories } = await restoreOnFirstRun();

    expect(await readExportedData(repositories)).toMatchObject(fixture.data);
    expect(await repositories.firstRunCompleted.hasValue()).toBe(true);
  });

  it('says what was done', async () => {
    await restoreOnFirstRun();

    expect(screen.getByText('Os dados foram restaurados.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Registros do Diário. 2 registros adicionados')).toBeOnTheScreen();
  });

  it.each(['Ir para o Início', 'Voltar'])(
    'opens Home with the data of the file on %s',
    async (label) => {
      await restoreOnFirstRun();

      await pressControl(label);

      expect(screen.getByText('Olá, Ana.')).toBeOnTheScreen();
      expect(screen.getByText('Paçoca está aqui com você.')).toBeOnTheScreen();
    },
  );

  it('does not close Crisis when the restore ends behind it', async () => {
    await restoreOnFirstRun(({ services }) => delayWrites(services, 'settings', 5000));
    await pressControl(/Linha de apoio em crise/);

    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Agora não' })).toBeOnTheScreen();
  });

  it('warns that the reminder needs the permission', async () => {
    await pickFile(undefined, { isFirstRun: true, setUp: denyPermission });

    expect(screen.getByText(/precisa de permissão neste celular/)).toBeOnTheScreen();
  });

  it('leaves the reminder off, and says so, without the permission', async () => {
    const { repositories } = await restoreOnFirstRun(denyPermission);

    expect(screen.getByText(/O lembrete da missão continua desligado/)).toBeOnTheScreen();
    expect(await repositories.settings.readFields()).toEqual({
      ...fixture.data.settings,
      isReminderEnabled: undefined,
    });
  });
});

describe('the review', () => {
  it('shows what it found before it writes', async () => {
    const { services, initialValues } = await pickFile();

    expect(screen.getByText('Arquivo criado em 11 de janeiro de 2027.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Registros do Diário' })).toHaveTextContent(
      /2 registros novos/,
    );
    expect(services.storage.values).toEqual(initialValues);
  });

  it('says that an incomplete file lacks data', async () => {
    await pickFile(createPickedFile(JSON.stringify({ ...fixture, isComplete: false })));

    expect(screen.getByText(/Essa parte não está nele/)).toBeOnTheScreen();
  });

  it('says when the file has nothing new', async () => {
    await pickOverFixture();

    expect(screen.getByText('O arquivo não tem nada novo para este celular.')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Registros do Diário. 2 já estão neste celular'),
    ).toBeOnTheScreen();
  });

  it('says that both versions of a card will stay', async () => {
    await pickOverFixture({
      communicationCards: [{ ...fixture.data.communicationCards[0], text: 'Outro texto' }],
    });

    expect(screen.getByRole('checkbox', { name: 'Cartões' })).toHaveTextContent(
      /ficam as duas versões/,
    );
  });

  it('quotes a mission text that it skips', async () => {
    const mission = { ...fixture.data.dailyMissions[0], status: 'done' };

    await pickOverFixture(
      { dailyMissions: [{ ...mission, customText: 'Liguei' }] },
      ({ repositories }) =>
        repositories.dailyMissions.saveRecord({ ...mission, customText: 'Escrevi' }),
    );

    expect(screen.getByText('Missões: “Liguei”')).toBeOnTheScreen();
  });

  it('quotes a note of the phone that the file replaces', async () => {
    const [entry] = fixture.data.moodEntries;

    await pickOverFixture(
      { moodEntries: [{ ...entry, mood: 1, updatedAt: '2027-01-11T12:00:00.000Z' }] },
      ({ repositories }) => repositories.moodEntries.saveRecord({ ...entry, note: 'Dia difícil' }),
    );

    expect(screen.getByText('Textos deste celular que o arquivo substitui')).toBeOnTheScreen();
    expect(screen.getByText('Registros do Diário: “Dia difícil”')).toBeOnTheScreen();
  });

  it('does not quote a skipped text that has a sign of crisis', async () => {
    const [entry] = fixture.data.moodEntries;

    await pickOverFixture({ moodEntries: [{ ...entry, note: 'quero me matar' }] });

    expect(screen.getByText(/um texto que não aparece nesta lista/)).toBeOnTheScreen();
    expect(screen.queryByText(/me matar/)).toBeNull();
  });

  it('returns to the first step on Back', async () => {
    await pickFile();

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: 'Escolher arquivo' })).toBeOnTheScreen();
  });
});

describe('after the user removed the favourite person and a screener', () => {
  const pickAfterRemovals = () =>
    pickOverFixture({}, async ({ repositories }) => {
      await repositories.favoritePerson.removeValue();
      await repositories.screeners.removeRecord(fixture.data.screeners[0]);
    });

  it('shows what will come back', async () => {
    await pickAfterRemovals();

    expect(screen.getByRole('checkbox', { name: 'Pessoa favorita' })).toHaveTextContent(/João/);
    expect(screen.getByRole('checkbox', { name: 'Questionários' })).toHaveTextContent(
      /1 registro novo/,
    );
  });

  it('leaves out an unchecked section, and says so', async () => {
    const { repositories } = await pickAfterRemovals();
    await pressControl('Questionários', 'checkbox');

    await pressControl('Restaurar');

    expect(await repositories.screeners.readAll()).toEqual(fixture.data.screeners.slice(1));
    expect(screen.getByText('Uma parte dos dados foi restaurada.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Questionários. Ficou de fora')).toBeOnTheScreen();
  });
});

describe('settings that differ, with a nickname only in the file', () => {
  const pickSettings = () =>
    pickFile(
      createPickedFile(createFileText({ settings: { colorScheme: 'dark', nickname: 'Ana' } })),
      { setUp: ({ repositories }) => repositories.settings.writeFields({ colorScheme: 'light' }) },
    );

  it('are described as each choice would leave them', async () => {
    await pickSettings();

    expect(screen.getByRole('radio', { name: /^Deste celular. Ana,/ })).toBeOnTheScreen();
  });

  it('are reported as completed when the user keeps those of the phone', async () => {
    await pickSettings();

    await pressControl('Restaurar');

    expect(screen.getByText('Uma parte dos dados foi restaurada.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Apelido e ajustes.*só o que faltava/)).toBeOnTheScreen();
  });
});

it('prints the total that the answers of a restored PHQ-9 give', async () => {
  const screener = {
    ...createResult(1, 'PHQ9', '222222220'),
    total: 0,
    band: 'minimal',
  };
  const { services } = await pickFile(createPickedFile(createFileText({ screeners: [screener] })));
  await pressControl('Restaurar');
  screen.unmount();
  await renderApp({ services, route: { name: 'Report' } });
  await pressControl('Ver o resumo');

  await pressControl('Criar PDF');

  const { content } = services.files.cachedFiles.at(-1);
  expect(content).toContain('16 de 27');
  expect(content).not.toMatch(/\b0 de 27/);
});

describe('the companion of the file', () => {
  const pickWithCompanion = (species) =>
    pickFile(undefined, {
      setUp: ({ repositories }) => repositories.companion.writeFields(getDefaultCompanion(species)),
    });

  it('replaces the preselected one', async () => {
    await pickWithCompanion('dog');

    await pressControl('Restaurar');
    await pressControl('Ir para o Início');

    expect(screen.getByText('Paçoca está aqui com você.')).toBeOnTheScreen();
  });

  it('replaces a chosen one when the user selects it', async () => {
    const { repositories } = await pickWithCompanion('duck');
    await pressControl(/^Do arquivo. Paçoca: gato/, 'radio');

    await pressControl('Restaurar');

    expect(await repositories.companion.readFields()).toEqual(fixture.data.companion);
  });

  it('is otherwise reported as not restored', async () => {
    await pickWithCompanion('duck');

    await pressControl('Restaurar');

    expect(screen.getByLabelText('Companheiro. Ficou o deste celular')).toBeOnTheScreen();
  });
});

it('shows its progress while it writes', async () => {
  const { services } = await pickFile();
  delayWrites(services, 'practiceLogs', 5000);

  await pressControl('Restaurar');

  expect(
    screen.getByRole('progressbar', { name: 'Restaurando' }).props['aria-valuenow'],
  ).toBeGreaterThan(0);
});

describe('a failed write', () => {
  async function failRestore() {
    const app = await pickFile();
    app.services.storage.isFull = true;
    await pressControl('Restaurar');
    app.services.storage.isFull = false;
    return app;
  }

  it('is reported', async () => {
    await failRestore();

    expect(screen.getByText(/A restauração não terminou/)).toBeOnTheScreen();
  });

  it('is overcome by a second attempt', async () => {
    const { repositories } = await failRestore();

    await pressControl('Restaurar');

    expect(await readExportedData(repositories)).toMatchObject(fixture.data);
  });
});

describe('a refused file', () => {
  it.each([
    ['truncated', createPickedFile(text.slice(0, -40)), /está incompleto/],
    ['foreign', createPickedFile('{"items":[]}'), /não foi criado pela opção Exportar dados/],
    ['newer', createPickedFile(JSON.stringify({ ...fixture, version: 3 })), /versão mais nova/],
    [
      'over a limit',
      createPickedFile(
        createFileText({ communicationCards: Array(10_000).fill({ id: 'a', text: 'Oi' }) }),
      ),
      /limite em Cartões: no máximo 1\.000 registros/,
    ],
    [
      'invalid',
      createPickedFile(text.replace('"GAD7"', '"PHQ9"')),
      /tem dados alterados em Questionários/,
    ],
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
