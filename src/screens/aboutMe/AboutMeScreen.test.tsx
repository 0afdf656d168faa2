import { screen } from '@testing-library/react-native';

import { failReads, failWrites } from '../../../dev/fakes/simulateFailures';
import { ABOUT_ME, seedAboutMe } from '../../../dev/seeds/seedConsultation';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { ABOUT_ME_TOPICS, STATEMENT_MAX_LENGTH } from '../../constants/consultationLimits';
import { listSuggestedStatements } from '../../i18n/formatAboutMe';
import { EMPTY_ABOUT_ME } from '../../schemas/aboutMe';

const route = { name: 'AboutMe' };
const topicRoute = { name: 'AboutMeTopic', params: { topic: 'communication' } };
const setUp = seedAboutMe(ABOUT_ME);
const EYE_CONTACT = 'Presto atenção mesmo sem olhar nos olhos.';

async function sharePdf(services) {
  await pressControl('Ver o PDF');
  await pressControl('Criar PDF');
  return services.files.cachedFiles.at(-1).content;
}

async function typeStatement(text) {
  await pressControl(/^Escrever outro/);
  await fillField('Com as suas palavras', text);
  await pressControl('Adicionar');
}

describe('the statements of Sobre mim', () => {
  it('has suggestions within the length limit that never name autism', () => {
    const invalidTexts = ABOUT_ME_TOPICS.flatMap(listSuggestedStatements).filter(
      (text) => text.length > STATEMENT_MAX_LENGTH || /autis/i.test(text),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('stores a checked statement and a typed one', async () => {
    const { repositories } = await renderApp({ route: topicRoute });

    await pressControl(EYE_CONTACT, 'checkbox');
    await typeStatement(' Falo  baixo. ');

    expect(await repositories.aboutMe.readValue()).toEqual({
      ...EMPTY_ABOUT_ME,
      communication: [EYE_CONTACT, 'Falo baixo.'],
    });
  });

  it('removes an unchecked statement', async () => {
    const { repositories } = await renderApp({ route: topicRoute, setUp });

    await pressControl(ABOUT_ME.communication[0], 'checkbox');

    expect((await repositories.aboutMe.readValue()).communication).toEqual(
      ABOUT_ME.communication.slice(1),
    );
  });

  it.each([
    [EYE_CONTACT, 'checkbox'],
    [/^Escrever outro/, 'button'],
  ])('refuses %s in a full part', async (name, role) => {
    const { repositories } = await renderApp({ route: topicRoute, setUp });

    await pressControl(name, role);

    expect(screen.getByText(/O limite desta parte é de 3 frases/)).toBeOnTheScreen();
    expect(await repositories.aboutMe.readValue()).toEqual(ABOUT_ME);
  });

  it('refuses a typed statement past the length limit', async () => {
    await renderApp({ route: topicRoute });

    await typeStatement('a'.repeat(81));

    expect(screen.getByText(/O limite é de 80 caracteres/)).toBeOnTheScreen();
  });

  it('stays unchecked and shows the error when the write fails', async () => {
    await renderApp({ route: topicRoute, setUp: failWrites });

    await pressControl(EYE_CONTACT, 'checkbox');

    expect(screen.getByRole('checkbox', { name: EYE_CONTACT })).not.toBeChecked();
    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  });

  it('continues with the next part', async () => {
    await renderApp({ route: topicRoute });

    await pressControl('Próxima parte');

    expect(screen.getByRole('heading', { name: 'Luz, som e cheiro' })).toBeOnTheScreen();
  });
});

describe('the fields of Sobre mim', () => {
  it('stores the lines of a pasted list, and keeps the other parts', async () => {
    const { repositories } = await renderApp({ route, setUp });

    await pressControl(/^Meus dados/);
    await fillField('Alergias', 'Látex,\r\nCamarão\nPoeira\n');
    await pressControl('Salvar');

    expect(await repositories.aboutMe.readValue()).toEqual({
      ...ABOUT_ME,
      allergies: 'Látex,\nCamarão\nPoeira',
    });
  });

  it('refuses text past the limit', async () => {
    const { repositories } = await renderApp({ route: { name: 'AboutMeDetails' }, setUp });

    await fillField('Remédios', 'a'.repeat(201));
    await pressControl('Salvar');

    expect(screen.getByText(/O limite é de 200 caracteres/)).toBeOnTheScreen();
    expect(await repositories.aboutMe.readValue()).toEqual(ABOUT_ME);
  });
});

describe('the PDF of Sobre mim', () => {
  it('does not mention autism by default', async () => {
    const { services } = await renderApp({ route, setUp });

    const html = await sharePdf(services);

    expect(html).toContain(ABOUT_ME.allergies);
    expect(html).not.toMatch(/autis/i);
  });

  it('mentions autism once the user chooses it', async () => {
    const { services } = await renderApp({ route, setUp });

    await pressControl('Dizer que sou autista', 'switch');

    expect(await sharePdf(services)).toContain('Sou autista.');
  });

  it('separates the lines of a field', async () => {
    const { services } = await renderApp({
      route,
      setUp: seedAboutMe({ ...ABOUT_ME, allergies: 'Látex,\nCamarão\nPoeira' }),
    });

    expect(await sharePdf(services)).toContain('Látex, Camarão; Poeira');
  });

  it('omits an empty field and an empty part', async () => {
    const { services } = await renderApp({
      route,
      setUp: seedAboutMe({ ...ABOUT_ME, allergies: '', pain: [] }),
    });

    expect(await sharePdf(services)).not.toMatch(/Alergias|Como eu mostro dor/);
  });
});

describe('the card of Sobre mim', () => {
  it('opens from the cards', async () => {
    await renderApp({ route: { name: 'Cards' }, setUp });

    await pressControl(/^Sobre mim/);

    expect(screen.getByText(ABOUT_ME.pain[0])).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Não sei' })).toBeOnTheScreen();
  });

  it('leads to the editor while it is empty', async () => {
    await renderApp({ route: { name: 'AboutMeCard' } });

    await pressControl('Preencher');

    expect(screen.getByRole('switch', { name: 'Dizer que sou autista' })).not.toBeChecked();
  });

  it('does not look empty after a failed read', async () => {
    await renderApp({ route: { name: 'AboutMeCard' }, setUp: failReads(/aboutMe/) });

    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
    expect(screen.queryByText('Sobre mim está vazio')).toBeNull();
  });
});
