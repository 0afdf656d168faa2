import { screen } from '@testing-library/react-native';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { seedSafetyPlan } from '../../../dev/seeds/seedSafetyPlan';
import { pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { contact } from '../../i18n/ptBR/contact';

const route = { name: 'SafetyPlan' };

async function openStep(stepNumber, setUp = seedSafetyPlan) {
  const context = await renderApp({ route, setUp });
  await pressControl(new RegExp(`^Passo ${stepNumber}:`), 'radio');
  return context;
}

it('opens dark, one tap from a light Crisis', async () => {
  await renderApp({ route: { name: 'Crisis', params: {} }, setUp: seedSafetyPlan });

  await pressControl(/^Meu plano de segurança/);

  expect(screen.getByText('Perco a fala')).toHaveStyle({ color: designTokens.dark.text });
});

it.each([
  ['Próximo passo', 'Passo 4 de 6'],
  ['Anterior', 'Passo 2 de 6'],
])('moves one step on %s', async (buttonName, expectedCaption) => {
  await openStep(3);

  await pressControl(buttonName);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it("shows the whole plan in Stanley and Brown's order, then the optional parts", async () => {
  await renderApp({ route, setUp: seedSafetyPlan });

  await pressControl('Ver o plano inteiro');

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Meu plano',
    'Sinais de que não estou bem',
    'O que me ajuda sem outra pessoa',
    'Pessoas e lugares que me distraem',
    'Pessoas a quem posso pedir ajuda',
    'Profissionais e serviços',
    'Para ir pessoalmente',
    'Deixar a casa mais segura',
    'Como falar comigo em uma crise',
    'O que importa para mim',
  ]);
});

it.each([
  [/^Respirar devagar/, 'Respirar'],
  [/^Olhar a fazenda/, 'Fazenda'],
])('opens a screen from the item %s', async (itemName, expectedTitle) => {
  await openStep(2);

  await pressControl(itemName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each([
  [/^Posso responder com cartões/, /^Estou pensando em suicídio/],
  ['Mostrar na tela', 'Não sei'],
])('opens a card from %s', async (buttonName, expectedButtonName) => {
  await openStep(6);
  await pressControl('Próxima parte');

  await pressControl(buttonName);

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

describe('a contact', () => {
  it.each([
    [4, 'Mari Costa', '+5511912345678'],
    [5, 'Plano de saúde', '08001234567'],
  ])('of step %d is called', async (stepNumber, name, target) => {
    const { services } = await openStep(stepNumber);

    await pressControl(`Ligar para ${name}`);

    expect(services.dialer.requests).toEqual([{ kind: 'call', target }]);
  });

  it.each([
    [3, 'Léo', '+5521987654321', contact.message.company],
    [4, 'Rafa', '+5581988320000', contact.message.support],
  ])("of step %d receives that step's message", async (stepNumber, name, target, message) => {
    const { services } = await openStep(stepNumber);

    await pressControl(`Escrever para ${name}`);
    await pressControl('Enviar pelo WhatsApp');

    expect(services.dialer.requests).toEqual([{ kind: 'whatsApp', target, message }]);
  });

  it('with a service number has no message', async () => {
    await openStep(5);

    expect(screen.queryByRole('button', { name: 'Escrever para Plano de saúde' })).toBeNull();
  });

  it('appears once, with its note, after it becomes the favourite person', async () => {
    await openStep(4, async (context) => {
      await seedSafetyPlan(context);
      await seedFavoritePerson(context, { name: 'Rafa', phone: '+5581988320000' });
    });

    expect(screen.getAllByRole('button', { name: 'Ligar para Rafa' })).toHaveLength(1);
    expect(screen.getByText('Sabe que eu perco a fala.')).toBeOnTheScreen();
  });

  it('can be named on the call-this-person card', async () => {
    await renderApp({
      route: { name: 'CardDisplay', params: { cardId: 'callPerson' } },
      setUp: seedSafetyPlan,
    });

    await pressControl('Outra pessoa');
    await pressControl(/^Rafa/);

    expect(screen.getByText('Por favor, ligue para Rafa. (81) 98832-0000')).toBeOnTheScreen();
  });
});

it.each([
  ['is empty', () => undefined],
  ['cannot be read', (storage) => (storage.failingReadKeys = /./)],
  ['is never read', (storage) => (storage.getItem = () => new Promise(() => undefined))],
])('gives general steps when the plan %s', async (_description, configureStorage) => {
  const { services } = await renderApp({ route: { name: 'Crisis', params: {} } });
  configureStorage(services.storage);

  await pressControl(/^Meu plano de segurança/);
  await pressControl('Ver o plano inteiro');

  expect(screen.getAllByText('Ideias gerais')).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'WhatsApp ou outro app' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ligar para 188 \(CVV\)/ })).toBeOnTheScreen();
});
