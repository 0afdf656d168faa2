import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { getSituations, getTopicSituations } from '../../content/bundledContent';
import { translate } from '../../i18n/translate';
import { TOPIC_TAGS } from '../../schemas/content';

const [first] = getSituations('work');
const ONE_SEEN_NAME = 'Trabalho. 1 situação vista';

describe('the seen count of a theme', () => {
  it('counts distinct situations', async () => {
    const route = { name: 'Situation', params: { situationId: first.id } };
    await renderApp({ route, tab: 'Practice' });
    await pressControl(first.options[0].text);
    await pressControl(first.options[1].text);

    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: ONE_SEEN_NAME })).toBeOnTheScreen();
  });

  it('is rebuilt from the log, without skips at a notice, when its key is damaged', async () => {
    const params = { situationId: 'work-022', listIds: ['work-022', first.id] };
    const { services } = await renderApp({ route: { name: 'Situation', params } });
    await pressControl('Pular');
    await pressControl('Pular');
    screen.unmount();
    services.storage.values.set('aolado:seenSituationIds', '{"version":1,"data":["wo');

    await renderApp({ services, tab: 'Practice' });

    expect(screen.getByRole('button', { name: ONE_SEEN_NAME })).toBeOnTheScreen();
  });
});

describe('a topic', () => {
  it.each(TOPIC_TAGS)('%s opens with its explanation and its situations', async (tag) => {
    await renderApp({ tab: 'Practice' });
    await pressControl('Assuntos', 'radio');

    await pressControl(new RegExp(`^${translate(`practice.topics.${tag}`)}\\. Quando`));

    expect(screen.getByText(translate(`practice.topicExplanations.${tag}`))).toBeOnTheScreen();
    expect(screen.getByText(getTopicSituations(tag)[0].title)).toBeOnTheScreen();
  });

  it('offers the guided note for repetitive thoughts', async () => {
    await renderApp({ route: { name: 'Topic', params: { tag: 'rumination' } } });

    await pressControl(/^Nota guiada/);

    expect(screen.getByText('O que estou supondo?')).toBeOnTheScreen();
  });

  it('is the list that "Pular" follows', async () => {
    await renderApp({ route: { name: 'Topic', params: { tag: 'rumination' } } });
    await pressControl('Começar');

    await pressControl('Pular');

    const { title } = getTopicSituations('rumination')[1];
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
