import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { getScreenerCredit } from '../../content/screenerContent';

const route = { name: 'Settings' };

describe.each([
  /^Companheiro/,
  /^Cartões/,
  /^Conforto/,
  /^Lembrete da missão/,
  /^Exportar dados/,
  /^Restaurar dados/,
  /^Trocar de celular/,
  /^Apagar tudo/,
])('the row %s', (name) => {
  it('opens another screen', async () => {
    await renderApp({ route });

    await pressControl(name);

    expect(screen.queryByRole('heading', { name: 'Ajustes' })).toBeNull();
  });

  it('is shown again after Back', async () => {
    await renderApp({ route });
    await pressControl(name);

    await pressControl('Voltar');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});

describe('the nickname', () => {
  it.each([
    ['Bia', 'Apelido. Bia'],
    ['', 'Apelido. Sem apelido'],
  ])('is replaced by %j', async (nickname, rowName) => {
    const { repositories } = await renderApp({
      route,
      setUp: (context) => context.repositories.settings.writeFields({ nickname: 'Ana' }),
    });

    await pressControl('Apelido. Ana');
    await fillField('Apelido (opcional)', nickname);
    await pressControl('Salvar');

    expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
    expect(await repositories.settings.readFields()).toEqual({ nickname });
  });

  it('stays in the field when the write fails', async () => {
    const { services } = await renderApp({ route: { name: 'Nickname' } });
    services.storage.isFull = true;

    await fillField('Apelido (opcional)', 'Bia');
    await pressControl('Salvar');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Apelido (opcional)')).toHaveDisplayValue('Bia');
  });
});

it('states the limits, the retention, the authorship and the credits', async () => {
  await renderApp({ route });

  await pressControl(/^Sobre e privacidade/);

  for (const text of [
    'não substitui atendimento profissional',
    'ligue 188',
    'Um celular novo começa vazio',
    'por até 60 dias',
    'Estados Unidos',
    'não foram revisados por pessoas autistas',
    getScreenerCredit(),
    'Fonte Inter',
    'Ícones Lucide',
  ]) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
});
