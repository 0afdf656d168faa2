import { screen } from '@testing-library/react-native';

import { createDailyResults, createMoodEntry, createResult } from '../../../dev/seeds/sampleDiary';
import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'Report' };

async function setUp({ repositories }) {
  await repositories.settings.writeFields({ nickname: '<b>Ana' });
  await repositories.moodEntries.mergeRecords([
    createMoodEntry(0, 4, 2),
    createMoodEntry(60, 2, 2),
  ]);
  await repositories.screeners.mergeRecords([createResult(10, 'PHQ9', '110000001')]);
}

async function shareReport(services) {
  await pressControl('Criar PDF');
  return services.files.cachedFiles.at(-1).content;
}

describe('the consultation report', () => {
  it('shares 30 days with item 9 and without the nickname by default', async () => {
    const { services } = await renderApp({ route, setUp });
    expect(screen.getByRole('switch', { name: 'Pergunta 9 do PHQ-9' })).toBeChecked();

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

  it('says beforehand that not every result fits', async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.screeners.mergeRecords(createDailyResults(30)),
    });

    expect(screen.getByText(/mais resultados do que cabe/)).toBeOnTheScreen();
  });

  it('cannot be created with no data, and says what to do', async () => {
    await renderApp({ route });

    expect(screen.getByRole('button', { name: 'Criar PDF' })).toBeDisabled();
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

    expect(screen.getByRole('button', { name: 'Criar PDF' })).toBeDisabled();
    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
  });

  it('opens one share sheet on a double tap', async () => {
    const { services, user } = await renderApp({ route, setUp });

    await user.press(screen.getByRole('button', { name: 'Criar PDF' }));
    await user.press(screen.getByRole('button', { name: 'Criar PDF' }));

    expect(services.files.cachedFiles).toHaveLength(1);
  });

  it('says that the PDF failed, and succeeds on the next press', async () => {
    const { services } = await renderApp({ route, setUp });
    services.files.isFailing = true;

    await pressControl('Criar PDF');
    expect(screen.getByText(/Não foi possível criar/)).toBeOnTheScreen();
    services.files.isFailing = false;
    await pressControl('Criar PDF');

    expect(services.files.cachedFiles).toHaveLength(1);
    expect(screen.queryByText(/Não foi possível criar/)).toBeNull();
  });
});
