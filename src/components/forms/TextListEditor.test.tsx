import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { fillField, pressControl } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { TextListEditor } from './TextListEditor';

const FIELD_LABEL = 'Com as suas palavras';

function EditorHost({ initialItems, saveItems }) {
  const [items, setItems] = useState(initialItems);
  return (
    <TextListEditor
      isReorderable
      label="Sinais"
      draftId="signs"
      items={items}
      onChange={(nextItems) => saveItems().then(() => setItems(nextItems))}
      suggestions={['Silêncio', 'Escuro']}
      maxCount={3}
      maxLength={20}
    />
  );
}

function renderEditor(initialItems, saveItems = () => Promise.resolve()) {
  return renderComponent(<EditorHost initialItems={initialItems} saveItems={saveItems} />);
}

function listItems() {
  return screen
    .queryAllByRole('button', { name: /^Reescrever/ })
    .map(({ props }) => props.accessibilityLabel.replace('Reescrever: ', ''));
}

async function addTypedText(text) {
  await pressControl('Escrever outro: Sinais');
  await fillField(FIELD_LABEL, text);
  await pressControl('Adicionar');
}

it('moves a tapped suggestion into the list', async () => {
  await renderEditor([]);

  await pressControl('Adicionar: Escuro');

  expect(listItems()).toEqual(['Escuro']);
  expect(screen.queryByRole('button', { name: 'Adicionar: Escuro' })).toBeNull();
});

it('adds cleaned text', async () => {
  await renderEditor(['Água']);

  await addTypedText('  Fone  de ouvido ');

  expect(listItems()).toEqual(['Água', 'Fone de ouvido']);
});

it.each([
  ['a duplicate', 'AGUA', 'Este texto já está na lista.'],
  ['long text', 'a'.repeat(21), /limite é de 20 caracteres/],
])('refuses %s and keeps it in the field', async (_name, text, expectedMessage) => {
  await renderEditor(['Água']);

  await addTypedText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(text);
});

it('keeps typed text after a failed write', async () => {
  await renderEditor([], () => Promise.reject(new Error('write failed')));

  await addTypedText('Água');

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Água');
});

it('refuses an item past the limit', async () => {
  await renderEditor(['a', 'b', 'c']);

  await pressControl('Adicionar: Escuro');

  expect(screen.getByText(/limite desta lista é de 3 itens/)).toBeOnTheScreen();
  expect(listItems()).toEqual(['a', 'b', 'c']);
});

it('rewrites an item of a full list in its position', async () => {
  await renderEditor(['a', 'b', 'c']);
  await pressControl('Reescrever: b');
  await fillField(FIELD_LABEL, 'd');

  await pressControl('Trocar o texto');

  expect(listItems()).toEqual(['a', 'd', 'c']);
});

it('removes an item', async () => {
  await renderEditor(['a', 'b']);

  await pressControl('Tirar da lista: a');

  expect(listItems()).toEqual(['b']);
});

it('returns a removed item to its position on undo', async () => {
  await renderEditor(['a', 'b']);
  await pressControl('Tirar da lista: a');

  await pressControl('Desfazer');

  expect(listItems()).toEqual(['a', 'b']);
});

it('moves an item up', async () => {
  await renderEditor(['a', 'b', 'c']);

  await pressControl('Mover para cima: c');

  expect(listItems()).toEqual(['a', 'c', 'b']);
});
