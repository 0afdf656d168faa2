import { screen } from '@testing-library/react-native';

import { OWN_TAG } from '../../../dev/seeds/generateDiaryDetails';
import { createMoodEntry } from '../../../dev/seeds/sampleDiary';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { OWN_TAG_MAX_COUNT } from '../../constants/limits';

const NOTE_LABEL = 'Anotação (opcional)';
const storedEntry = createMoodEntry(0, 4, 2);

/** Opens the editor of `entry`, which is dated today, from Diário. */
async function renderEditor(entry = storedEntry, tags = []) {
  const context = await renderApp({
    tab: 'Diary',
    async setUp({ repositories }) {
      await repositories.moodEntries.saveRecord(entry);
      await repositories.diaryTags.mergeRecords(tags);
    },
  });
  await pressControl(/^8:15/);
  return { ...context, readEntries: () => context.repositories.moodEntries.readAll() };
}

async function createTag(name) {
  await pressControl('Outro: O que aconteceu?');
  await fillField('Nome da nova etiqueta', name);
  await pressControl('Salvar etiqueta');
}

describe('editing an entry', () => {
  it('saves the changed answer, the tags and the note', async () => {
    const { readEntries } = await renderEditor();

    await pressControl('Humor: não sei', 'radio');
    await pressControl('Reunião', 'checkbox');
    await pressControl('Fome', 'checkbox');
    await fillField(NOTE_LABEL, ' Primeira linha.\r\nSegunda  linha. ');
    await pressControl('Concluir');

    expect(await readEntries()).toEqual([
      {
        ...storedEntry,
        mood: null,
        tagIds: ['meeting', 'hunger'],
        note: 'Primeira linha.\nSegunda linha.',
        updatedAt: expect.any(String),
      },
    ]);
  });

  it('leaves a format 1 entry unchanged when nothing is edited', async () => {
    const { time: _time, ...formatOneEntry } = storedEntry;
    const { readEntries } = await renderEditor(formatOneEntry);

    await pressControl('Concluir');

    expect(await readEntries()).toEqual([formatOneEntry]);
  });

  it('shows the remaining tags on request', async () => {
    await renderEditor();

    await pressControl('Ver todas: O que aconteceu?');

    expect(screen.getByRole('checkbox', { name: 'Sono bom' })).toBeOnTheScreen();
  });

  it('keeps an unsaved edit after Back, and shows a notice', async () => {
    const { readEntries } = await renderEditor();
    await fillField(NOTE_LABEL, 'Ainda escrevendo');

    await pressControl('Voltar');
    await pressControl(/^8:15/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Ainda escrevendo');
    expect(screen.getByRole('button', { name: /Descartar/ })).toBeOnTheScreen();
    expect(await readEntries()).toEqual([storedEntry]);
  });

  it('keeps the form and shows a notice when the write fails', async () => {
    const { services } = await renderEditor();
    services.storage.isFull = true;

    await fillField(NOTE_LABEL, 'Um dia longo');
    await pressControl('Concluir');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Um dia longo');
  });
});

describe('a note', () => {
  it('is saved with 2,000 characters', async () => {
    const { readEntries } = await renderEditor();

    await fillField(NOTE_LABEL, '🐕'.repeat(2000));
    await pressControl('Concluir');

    expect(await readEntries()).toMatchObject([{ note: '🐕'.repeat(2000) }]);
  });

  it('is refused with 2,001 characters', async () => {
    const { readEntries } = await renderEditor();

    await fillField(NOTE_LABEL, 'a'.repeat(2001));
    await pressControl('Concluir');

    expect(screen.getByText(/O limite é de 2000 caracteres/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([storedEntry]);
  });

  it('is saved and opens Crisis when it states a crisis', async () => {
    const { readEntries } = await renderEditor();

    await fillField(NOTE_LABEL, 'Eu quero me matar.');
    await pressControl('Concluir');

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    expect(await readEntries()).toMatchObject([{ note: 'Eu quero me matar.' }]);
  });

  it('cannot be erased from an entry that has nothing else', async () => {
    await renderEditor({ ...storedEntry, mood: undefined, energy: undefined, note: 'Só isso' });

    await fillField(NOTE_LABEL, ' ');
    await pressControl('Concluir');

    expect(screen.getByText(/^Escreva uma anotação ou escolha/)).toBeOnTheScreen();
  });
});

describe('moving an entry', () => {
  it('stores it once in another month, and shows that day', async () => {
    const { readEntries } = await renderEditor();

    await pressControl('Mudar o dia ou a hora');
    await pressControl('Mês anterior');
    await pressControl('24 de dezembro', 'radio');
    await pressControl('Concluir');

    expect(await readEntries()).toMatchObject([
      { id: storedEntry.id, date: '2026-12-24', time: '08:15', at: '2026-12-24T11:15:00.000Z' },
    ]);
    expect(screen.getByRole('radio', { name: '24 de dezembro, humor bom' })).toBeChecked();
  });

  it('refuses a time that is still to come', async () => {
    const { readEntries } = await renderEditor();

    await pressControl('Mudar o dia ou a hora');
    await pressControl('Aumentar a hora');
    await pressControl('Aumentar a hora');
    await pressControl('Concluir');

    expect(screen.getByText(/Este horário ainda não chegou/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([storedEntry]);
  });
});

describe('deleting an entry', () => {
  it('removes it from storage and from the month after confirmation', async () => {
    const { readEntries } = await renderEditor();

    await pressControl('Apagar registro');
    await pressControl('Apagar');

    expect(await readEntries()).toEqual([]);
    expect(screen.getByRole('radio', { name: '11 de janeiro' })).toBeOnTheScreen();
  });

  it('keeps it on cancel', async () => {
    const { readEntries } = await renderEditor();

    await pressControl('Apagar registro');
    await pressControl('Cancelar');

    expect(await readEntries()).toEqual([storedEntry]);
  });

  it('keeps it and shows a notice when the removal fails', async () => {
    const { services } = await renderEditor();
    services.storage.failingReadKeys = /moodEntries/;

    await pressControl('Apagar registro');
    await pressControl('Apagar');

    expect(screen.getByText(/Não foi possível apagar/)).toBeOnTheScreen();
  });
});

describe('own tags', () => {
  it('creates and selects a tag', async () => {
    await renderEditor();

    await createTag('  Natação ');

    expect(screen.getByRole('checkbox', { name: 'Natação' })).toBeChecked();
  });

  it('selects the existing tag for a name that differs only in case and accents', async () => {
    const { readEntries } = await renderEditor();

    await createTag('REUNIAO');
    await pressControl('Concluir');

    expect(await readEntries()).toMatchObject([{ tagIds: ['meeting'] }]);
  });

  it('refuses a tag past the limit', async () => {
    const tags = Array.from({ length: OWN_TAG_MAX_COUNT }, (_, index) => ({
      ...OWN_TAG,
      id: `own${index}`,
      name: `Tag ${index}`,
      isHidden: true,
    }));
    await renderEditor(storedEntry, tags);

    await createTag('Natação');

    expect(screen.getByText(/O limite é de 60 etiquetas/)).toBeOnTheScreen();
  });

  it('stops offering a hidden tag', async () => {
    await renderEditor();

    await pressControl('Editar etiquetas');
    await pressControl('Barulho', 'switch');
    await pressControl('Voltar');

    expect(screen.queryByRole('checkbox', { name: 'Barulho' })).toBeNull();
  });

  it('keeps a hidden tag on an old entry', async () => {
    await renderEditor({ ...storedEntry, tagIds: [OWN_TAG.id] }, [{ ...OWN_TAG, isHidden: true }]);

    expect(screen.getByRole('checkbox', { name: 'Coral' })).toBeChecked();
  });

  describe('renaming', () => {
    async function renameOwnTag(name) {
      await renderEditor({ ...storedEntry, tagIds: [OWN_TAG.id] }, [OWN_TAG]);
      await pressControl('Editar etiquetas');
      await pressControl('Mudar o nome: Coral');
      await fillField('Novo nome', name);
      await pressControl('Salvar etiqueta');
    }

    it('keeps the tag on an old entry', async () => {
      await renameOwnTag('Ensaio do coral');

      await pressControl('Voltar');

      expect(screen.getByRole('checkbox', { name: 'Ensaio do coral' })).toBeChecked();
    });

    it('refuses the name of another tag', async () => {
      await renameOwnTag('barulho');

      expect(screen.getByText('Já existe uma etiqueta com esse nome.')).toBeOnTheScreen();
    });
  });
});
