import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { GUIDED_ANSWER_MAX_LENGTH } from '../../domain/diary/guidedNote';

const route = { name: 'GuidedNote' };

async function saveFacts(text) {
  const context = await renderApp({ route });
  await fillField('O que aconteceu?', text);
  await pressControl('Salvar nota');
  return context;
}

async function saveAllAnswers(facts, assumptions, action) {
  const { repositories } = await renderApp({ route });
  await fillField('O que aconteceu?', facts);
  await fillField('O que estou supondo?', assumptions);
  await pressControl('Sim', 'radio');
  await fillField('O que posso fazer', action);
  await pressControl('Salvar nota');
  return repositories.moodEntries.readAll();
}

describe('the guided note', () => {
  it('stores the answers as one note, with no mood or energy', async () => {
    const entries = await saveAllAnswers('Ela não respondeu.', 'Que ficou brava.', 'Perguntar.');

    expect(entries).toEqual([
      {
        id: expect.any(String),
        at: expect.any(String),
        date: '2027-01-11',
        time: '09:41',
        note: 'O que aconteceu?\nEla não respondeu.\n\nO que estou supondo?\nQue ficou brava.\n\nHá algo a fazer?\nSim. Perguntar.',
      },
    ]);
  });

  it('fits three answers of the maximum length', async () => {
    const answer = 'a'.repeat(GUIDED_ANSWER_MAX_LENGTH);

    expect(await saveAllAnswers(answer, answer, answer)).toHaveLength(1);
  });

  it('asks for one answer before it saves', async () => {
    const { repositories } = await saveFacts(' ');

    expect(screen.getByText('Escreva pelo menos uma resposta para salvar.')).toBeOnTheScreen();
    expect(await repositories.moodEntries.readAll()).toEqual([]);
  });

  it('is saved and opens Crisis when it states a crisis', async () => {
    const { repositories } = await saveFacts('Eu quero me matar.');

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    expect(await repositories.moodEntries.readAll()).toHaveLength(1);
  });

  it('offers breathing at the end', async () => {
    await saveFacts('Ela não respondeu.');

    await pressControl(/^Respirar/);

    expect(screen.getByText('Inspire')).toBeOnTheScreen();
  });
});
