import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { Button } from '../components/ui/Button';
import { defineTextDraft, useTextForm } from './useTextForm';

const UNSAVED_NOTICE = 'Há alterações que ainda não foram salvas.';

describe.each([
  ['the nickname', { name: 'Settings' }, /^Apelido/, /^Apelido/, ''],
  [
    'the companion name',
    { name: 'CompanionEditor' },
    'Mudar o nome',
    'Nome do companheiro',
    'Bento',
  ],
])('a draft of %s', (_name, route, openLabel, fieldLabel, savedText) => {
  async function typeDraft() {
    await renderApp({ route });
    await pressControl(openLabel);
    await fillField(fieldLabel, 'Luna');
  }

  async function reopenDraft() {
    await typeDraft();
    await pressControl('Voltar');
    await pressControl(openLabel);
  }

  it('has no notice while it is first typed', async () => {
    await typeDraft();

    expect(screen.queryByText(UNSAVED_NOTICE)).toBeNull();
  });

  it('is retained after Back and is reported as unsaved', async () => {
    await reopenDraft();

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Luna');
    expect(screen.getByText(UNSAVED_NOTICE)).toBeOnTheScreen();
  });

  it('is discarded with one control', async () => {
    await reopenDraft();

    await pressControl('Descartar alterações');

    expect(screen.getByLabelText(fieldLabel).props.value).toBe(savedText);
    expect(screen.queryByText(UNSAVED_NOTICE)).toBeNull();
  });

  it('is not reported after its save', async () => {
    await reopenDraft();
    await pressControl('Salvar');

    await pressControl(openLabel);

    expect(screen.queryByText(UNSAVED_NOTICE)).toBeNull();
  });
});

describe('crisis text', () => {
  async function typeMission(text) {
    const app = await renderApp({ route: { name: 'CustomMission' } });
    await fillField('O que você está fazendo?', text);
    return app;
  }

  async function returnFromCrisis() {
    const app = await typeMission('Quero morrer');
    await pressControl('Salvar como feita');
    await pressControl('Agora não');
    return app;
  }

  it('is explained after Crisis', async () => {
    await returnFromCrisis();

    expect(screen.getByText(/abriu por causa de palavras do texto/)).toBeOnTheScreen();
  });

  it.each(['Salvar o texto assim', 'Salvar como feita'])(
    'is saved by "%s" after Crisis',
    async (name) => {
      const { repositories } = await returnFromCrisis();

      await pressControl(name);

      expect(await repositories.dailyMissions.readAll()).toMatchObject([
        { customText: 'Quero morrer' },
      ]);
    },
  );

  it('offers Crisis for a concern', async () => {
    await typeMission('só queria sumir');

    await pressControl('Ver opções de apoio');

    expect(screen.getByRole('button', { name: /^Ligar para 188/ })).toBeOnTheScreen();
  });

  it('saves a concern without interruption', async () => {
    const { repositories } = await typeMission('só queria sumir');

    await pressControl('Salvar como feita');

    expect(screen.queryByRole('button', { name: /^Ligar para 188/ })).toBeNull();
    expect(await repositories.dailyMissions.readAll()).toMatchObject([{ status: 'done' }]);
  });
});

describe('the record id', () => {
  const NOTE_DRAFT = defineTextDraft();

  function NoteForm({ onSubmit }) {
    const form = useTextForm({ draft: NOTE_DRAFT, maxLength: 20, isOptional: true, onSubmit });
    return <Button label="Salvar" onPress={form.submitForm} />;
  }

  async function submitTwice(onSubmit) {
    await renderComponent(<NoteForm onSubmit={onSubmit} />);
    await pressControl('Salvar');
    await pressControl('Salvar');
    return onSubmit.mock.calls.map(([, recordId]) => recordId);
  }

  it('is the same on the retry of a failed save', async () => {
    const recordIds = await submitTwice(jest.fn().mockRejectedValueOnce(new Error('write failed')));

    expect(recordIds).toEqual([expect.any(String), recordIds[0]]);
  });

  it('is new after a successful save', async () => {
    const recordIds = await submitTwice(jest.fn());

    expect(new Set(recordIds).size).toBe(2);
  });
});
