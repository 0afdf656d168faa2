import { screen } from '@testing-library/react-native';

import { createDailyResults, createMoodEntry, createResult } from '../../../dev/seeds/sampleDiary';
import {
  AGENDA,
  ALL_PARTS_OPTIONS,
  createNoteEntry,
  seedConsultation,
} from '../../../dev/seeds/seedConsultation';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { findSituation } from '../../content/bundledContent';

const route = { name: 'Report' };
const previewRoute = { name: 'ReportPreview' };

async function setUp({ repositories }) {
  await repositories.settings.writeFields({ nickname: '<b>Ana' });
  await repositories.moodEntries.mergeRecords([
    createMoodEntry(0, 4, 2),
    createMoodEntry(60, 2, 2),
  ]);
  await repositories.screeners.mergeRecords([createResult(10, 'PHQ9', '110000001')]);
}

async function shareReport(services) {
  await pressControl('Ver o resumo');
  await pressControl('Criar PDF');
  return services.files.cachedFiles.at(-1).content;
}

describe('the consultation report', () => {
  it('selects item 9 by default', async () => {
    await renderApp({ route, setUp });

    expect(screen.getByRole('switch', { name: 'Pergunta 9 do PHQ-9' })).toBeChecked();
  });

  it('shares 30 days with item 9 and without the nickname by default', async () => {
    const { services } = await renderApp({ route, setUp });

    const html = await shareReport(services);

    expect(services.files.cachedFiles[0].fileName).toBe('resumo-para-consulta-2027-01-11.pdf');
    expect(html).toContain('13 de dezembro de 2026 a 11 de janeiro de 2027');
    expect(html).toContain('Item 9: Vários dias');
    expect(html).not.toContain('Ana');
  });

  it('follows the chosen period', async () => {
    const { services } = await renderApp({ route, setUp });

    await pressControl('90 dias', 'radio');

    expect(await shareReport(services)).toContain('2 registros em 2 dias');
  });

  it('follows the switches', async () => {
    const { services } = await renderApp({ route, setUp });

    await pressControl('Seu apelido', 'switch');
    await pressControl('Humor e energia', 'switch');
    await pressControl('Pergunta 9 do PHQ-9', 'switch');
    const html = await shareReport(services);

    expect(html).toContain('&#60;b&#62;Ana');
    expect(html).not.toMatch(/Humor|item 9/i);
  });

  it('offers no item 9 switch for a period without a positive answer', async () => {
    await renderApp({ route, setUp });

    await pressControl('7 dias', 'radio');

    expect(screen.queryByRole('switch', { name: 'Pergunta 9 do PHQ-9' })).toBeNull();
  });

  it('states in advance that not every result fits', async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.screeners.mergeRecords(createDailyResults(30)),
    });

    expect(screen.getByText(/mais resultados do que cabe/)).toBeOnTheScreen();
  });

  it('cannot be created with no data, and states what to do', async () => {
    await renderApp({ route });

    expect(screen.getByRole('button', { name: 'Ver o resumo' })).toBeDisabled();
    expect(screen.getByText(/Não há nada para colocar no resumo/)).toBeOnTheScreen();
  });

  it('cannot be created after a failed read of the results', async () => {
    await renderApp({
      route,
      async setUp(context) {
        await setUp(context);
        context.services.storage.failingReadKeys = /screeners/;
      },
    });

    expect(screen.getByRole('button', { name: 'Ver o resumo' })).toBeDisabled();
    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
  });

  it('opens one share sheet on a double tap', async () => {
    const { services, user } = await renderApp({ route: previewRoute, setUp });

    await user.press(screen.getByRole('button', { name: 'Criar PDF' }));
    await user.press(screen.getByRole('button', { name: 'Criar PDF' }));

    expect(services.files.cachedFiles).toHaveLength(1);
  });

  it('states that the PDF failed', async () => {
    const { services } = await renderApp({ route: previewRoute, setUp });
    services.files.isFailing = true;

    await pressControl('Criar PDF');

    expect(screen.getByText(/Não foi possível criar/)).toBeOnTheScreen();
  });

  it('is shared on the press after a failure', async () => {
    const { services } = await renderApp({ route: previewRoute, setUp });
    services.files.isFailing = true;
    await pressControl('Criar PDF');
    services.files.isFailing = false;

    await pressControl('Criar PDF');

    expect(services.files.cachedFiles).toHaveLength(1);
    expect(screen.queryByText(/Não foi possível criar/)).toBeNull();
  });

  it('says in the PDF that a record was unreadable', async () => {
    const { services } = await renderApp({ route, setUp });
    const key = [...services.storage.values.keys()].find((name) => name.includes('screeners'));
    services.storage.values.set(key, '{');

    expect(await shareReport(services)).toContain('Este resumo pode estar incompleto.');
  });
});

describe('the choices of the report', () => {
  it('survive a restart', async () => {
    const firstApp = await renderApp({ route, setUp });
    await pressControl('90 dias', 'radio');
    await pressControl('Pergunta 9 do PHQ-9', 'switch');
    const storedValues = [...firstApp.services.storage.values];
    await screen.unmount();

    await renderApp({
      route,
      setUp: ({ services }) =>
        storedValues.forEach(([key, value]) => services.storage.values.set(key, value)),
    });

    expect(screen.getByRole('radio', { name: '90 dias' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Pergunta 9 do PHQ-9' })).not.toBeChecked();
  });

  it('show a failed write and keep the stored value', async () => {
    const { services } = await renderApp({ route, setUp });
    services.storage.isFull = true;

    await pressControl('Pergunta 9 do PHQ-9', 'switch');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Pergunta 9 do PHQ-9' })).toBeChecked();
  });
});

describe('an optional part', () => {
  const PARTS = [
    ['Quero falar sobre', AGENDA[1]],
    ['Sobre mim', 'Látex e amendoim'],
    ['Para rever', findSituation('health-002').title],
    ['Padrões', 'dias com reunião'],
  ];

  async function openReport() {
    const app = await renderApp({ route, setUp: seedConsultation });
    await pressControl('90 dias', 'radio');
    return app;
  }

  it('is excluded until it is chosen', async () => {
    const { services } = await openReport();

    const html = await shareReport(services);

    expect(PARTS.filter(([, text]) => html.includes(text))).toEqual([]);
    expect(html).not.toMatch(/mudou de sala|Dormi bem/);
  });

  it.each(PARTS)('"%s" is the only one that its switch adds', async (name) => {
    const { services } = await openReport();

    await pressControl(name, 'switch');
    const html = await shareReport(services);

    expect(PARTS.filter(([, text]) => html.includes(text)).map(([part]) => part)).toEqual([name]);
  });

  it('is enough for a report without records', async () => {
    const { services } = await renderApp({ route });
    await pressControl('Anotar assuntos');
    await pressControl('Adicionar: Meu sono');
    await pressControl('Voltar');

    await pressControl('Quero falar sobre', 'switch');

    expect(await shareReport(services)).toContain('<li>Meu sono</li>');
  });
});

describe('"Quero falar sobre"', () => {
  it('appends a typed item to the stored ones', async () => {
    const { repositories } = await renderApp({
      route: { name: 'Agenda' },
      setUp: seedConsultation,
    });

    await pressControl(/^Escrever outro/);
    await fillField('Com as suas palavras', '  Dor de   cabeça ');
    await pressControl('Adicionar');

    expect(await repositories.agenda.readValue()).toEqual([...AGENDA, 'Dor de cabeça']);
  });
});

describe('the notes of the report', () => {
  function seedNotes(notes, noteIds = []) {
    return async ({ repositories }) => {
      await repositories.moodEntries.mergeRecords(notes);
      await repositories.reportOptions.writeFields({ noteIds });
    };
  }

  it('include only the note that was checked', async () => {
    const notes = [createNoteEntry(0, 'Nota de hoje.'), createNoteEntry(1, 'Nota de ontem.')];
    const { services } = await renderApp({ route, setUp: seedNotes(notes) });

    await pressControl(/^Notas do Diário/);
    await pressControl(/^Ontem/, 'checkbox');
    await pressControl('Voltar');

    expect((await shareReport(services)).match(/Nota de \w+/g)).toEqual(['Nota de ontem']);
  });

  it('refuse an eleventh note', async () => {
    const notes = Array.from({ length: 11 }, (_, daysAgo) => createNoteEntry(daysAgo, 'Nota.'));
    const noteIds = notes.slice(1).map(({ id }) => id);
    const { repositories } = await renderApp({
      route: { name: 'ReportNotes' },
      setUp: seedNotes(notes, noteIds),
    });

    await pressControl(/^Hoje/, 'checkbox');

    expect(screen.getByText(/O limite é de 10 notas/)).toBeOnTheScreen();
    expect(await repositories.reportOptions.readFields()).toEqual({ noteIds });
  });

  it('are listed without the text of a note that has a sign of crisis', async () => {
    const notes = [createNoteEntry(0, 'Tenho pensado em morrer.')];

    await renderApp({ route: { name: 'ReportNotes' }, setUp: seedNotes(notes) });

    expect(screen.getByRole('checkbox', { name: /^Hoje/ })).toBeOnTheScreen();
    expect(screen.queryByText(/morrer/)).toBeNull();
  });
});

describe('the preview', () => {
  it('shows every text that the shared PDF has outside its chart and table headings', async () => {
    const { services } = await renderApp({
      route: previewRoute,
      async setUp(context) {
        await seedConsultation(context);
        await context.repositories.reportOptions.writeFields(ALL_PARTS_OPTIONS);
      },
    });

    await pressControl('Criar PDF');

    const printedTexts = services.files.cachedFiles[0].content
      .replace(/<head>.*<\/head>|<svg.*?<\/svg>|<table><tr>.*?<\/tr>|_{2,}/gs, '')
      .split(/<[^>]*>/)
      .map((text) => text.trim().replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)))
      .filter(Boolean);
    expect(printedTexts).toEqual(expect.arrayContaining([...AGENDA, 'Látex e amendoim']));
    expect(
      printedTexts.filter((text) => screen.queryAllByText(text, { exact: false }).length === 0),
    ).toEqual([]);
  });
});
