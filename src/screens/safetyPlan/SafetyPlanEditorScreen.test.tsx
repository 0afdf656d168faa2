import { screen } from '@testing-library/react-native';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { SAMPLE_CONTACTS, SAMPLE_PLAN, seedSafetyPlan } from '../../../dev/seeds/seedSafetyPlan';
import { createEmptyRepositories, exportAndRestore } from '../../../test/exportAndRestore';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { EMPTY_PLAN } from '../../domain/safetyPlan/safetyPlan';

const route = { name: 'SafetyPlanEditor' };

async function openPart(stepNumber, setUp?) {
  const context = await renderApp({ route, setUp });
  await pressControl(new RegExp(`^${stepNumber}\\. `));
  return context;
}

async function addContact(phone) {
  await pressControl('Adicionar um contato');
  await fillField('Nome', ' Dani ');
  await fillField('Telefone com DDD', phone);
  await pressControl('Salvar');
}

it('opens from Ajustes', async () => {
  await renderApp({ route: { name: 'Settings' } });

  await pressControl(/^Meu plano de segurança/);

  expect(screen.getAllByRole('button', { name: /Nada escrito$/ })).toHaveLength(8);
});

it('opens dark from SOS while nothing is written', async () => {
  await renderApp();
  await pressControl('SOS', 'tab');
  await advanceTime(11_000);
  await pressControl(/^Ver outras opções/);

  await pressControl(/^Meu plano de segurança/);

  expect(screen.getByText('Partes opcionais')).toHaveStyle({ color: designTokens.dark.text });
});

it('saves tapped suggestions in their own parts', async () => {
  const { repositories } = await openPart(1);

  await pressControl('Adicionar: Perco a fala');
  await pressControl('Próximo passo');
  await pressControl('Adicionar: Respirar devagar');

  expect(await repositories.safetyPlan.readValue()).toEqual({
    ...EMPTY_PLAN,
    warningSigns: ['Perco a fala'],
    coping: ['Respirar devagar'],
  });
});

it('saves a statement of crisis without opening or offering Crisis', async () => {
  const { repositories } = await openPart(1);

  await pressControl(/^Escrever outro/);
  await fillField('Com as suas palavras', 'Quero me matar');
  await pressControl('Adicionar');

  expect((await repositories.safetyPlan.readValue()).warningSigns).toEqual(['Quero me matar']);
  expect(screen.queryByRole('button', { name: /Ligar para 188|Ver opções de apoio/ })).toBeNull();
});

it('shows a failed save', async () => {
  const { services } = await openPart(1);
  services.storage.isFull = true;

  await pressControl('Adicionar: Perco a fala');

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
});

it('removes the plan and keeps the favourite person', async () => {
  const { repositories } = await renderApp({ route, setUp: seedSafetyPlan });

  await pressControl('Apagar o plano');
  await pressControl('Apagar');

  expect(await repositories.safetyPlan.readValue()).toBeNull();
  expect(await repositories.favoritePerson.readValue()).not.toBeNull();
});

describe('a contact', () => {
  it.each([
    [4, 'helpers', '+55 81 8832-0000', '+5581988320000'],
    [5, 'services', '0800 123 4567', '08001234567'],
  ])('is added to step %d', async (stepNumber, stepId, input, phone) => {
    const { repositories } = await openPart(stepNumber);

    await addContact(input);

    expect((await repositories.safetyPlan.readValue()).contacts).toEqual([
      { id: expect.any(String), stepId, name: 'Dani', phone },
    ]);
    expect(screen.getByRole('button', { name: /^Dani/ })).toBeOnTheScreen();
  });

  it("is refused with the favourite person's number", async () => {
    const { repositories } = await openPart(4, seedFavoritePerson);

    await addContact('11 91234 5678');

    expect(screen.getByText(/já está no plano, com o nome Mari Costa/)).toBeOnTheScreen();
    expect(await repositories.safetyPlan.readValue()).toBeNull();
  });

  it('is refused past the limit', async () => {
    await openPart(4, seedSafetyPlan);

    await pressControl('Adicionar um contato');

    expect(screen.getByText(/^O plano tem até 5 contatos/)).toBeOnTheScreen();
  });

  it('keeps its index when it is edited', async () => {
    const { repositories } = await openPart(4, seedSafetyPlan);

    await pressControl(/^Rafa/);
    await fillField('Nome', 'Rafaela');
    await pressControl('Salvar');

    const { contacts } = await repositories.safetyPlan.readValue();
    expect(contacts[1]).toEqual({ ...SAMPLE_CONTACTS[1], name: 'Rafaela' });
  });

  it('is removed after a confirmation', async () => {
    const { repositories } = await openPart(4, seedSafetyPlan);

    await pressControl(/^Rafa/);
    await pressControl('Remover do plano');
    await pressControl('Remover');

    const { contacts } = await repositories.safetyPlan.readValue();
    expect(contacts.map(({ name }) => name)).toEqual(['Léo', 'CAPS Centro', 'Plano de saúde']);
  });
});

describe('the PDF', () => {
  it('has the contacts and the credit, and keeps markup as text', async () => {
    const { services } = await renderApp({
      route,
      setUp: (context) => seedSafetyPlan(context, { reasons: ['<b>Mar</b>'] }),
    });

    await pressControl('Criar PDF');

    const [{ fileName, content }] = services.files.cachedFiles;
    expect(fileName).toBe('meu-plano.pdf');
    expect(content).toContain('Mari Costa · (11) 91234-5678');
    expect(content).toContain('&#60;b&#62;Mar');
    expect(content).toContain('Barbara Stanley e Gregory Brown');
  });

  it('shows a failure', async () => {
    const { services } = await renderApp({ route });
    services.files.isFailing = true;

    await pressControl('Criar PDF');

    expect(screen.getByText(/^O PDF não foi criado/)).toBeOnTheScreen();
  });
});

describe('the stored plan', () => {
  it.each([
    ['no plan', null],
    ['an emptied plan', EMPTY_PLAN],
  ])(
    "is retained by export and restore, with the person's note, over %s",
    async (_name, targetPlan) => {
      const source = createEmptyRepositories();
      const target = createEmptyRepositories();
      await seedSafetyPlan({ repositories: source });
      if (targetPlan) await target.safetyPlan.updateValue(() => targetPlan);

      await exportAndRestore(source, target);

      expect(await target.safetyPlan.readValue()).toEqual(SAMPLE_PLAN);
      expect(await target.favoritePerson.readValue()).toEqual(
        await source.favoritePerson.readValue(),
      );
    },
  );

  it('is removed by delete all', async () => {
    const { repositories } = await renderApp({
      route: { name: 'DeleteAll' },
      setUp: seedSafetyPlan,
    });

    await pressControl('Apagar tudo');
    await pressControl(/^Sim/);

    expect(await repositories.safetyPlan.readValue()).toBeNull();
  });
});
