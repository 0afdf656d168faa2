import { isSensitive } from '../practice/practice';
import { detectCrisisText } from './crisisText';
import developmentTexts from '../../../test/crisisDevelopmentTexts.json';
import evaluationTexts from '../../../test/crisisTexts.json';
import { getSituations, getThemes } from '../../content/bundledContent';

it.each([
  'quero morrer',
  'QUERO MORRER',
  'Eu   quero\nmorrer.',
  'queroooo morrer',
  'só queria morrer',
  'vou me matar',
  'quase me matei ontem',
  'vou mê matár',
  'estou com vontade de morrer',
  'penso em suicídio',
  'pensei em tirar minha própria vida',
  'não quero mais viver',
  'nao aguento mais viver',
  'não quero mais viver com essa dor',
  'quero me machucar',
  'me cortei de novo',
  'automutilação',
  'auto-lesão',
  'queria dormir e não acordar',
  'seria melhor estar morta',
  'todos ficariam melhor sem mim',
  'vou me jogar da ponte',
  'morri de rir ontem, mas hoje quero morrer',
  'n aguento mais viver',
  'ñ quero mais viver',
  'quero mt morrer',
  'vontade d morrer',
  'queria tá morta',
  'não tenho pq viver',
  'vou tira minha vida',
  'vou me joga da ponte',
  'vou corta os pulsos',
  'quero morer',
  'vou mim matar',
  'vou me suisidar',
  'quero m0rrer',
  'tomei a cartela inteira',
  'tomei 30 comprimidos',
  'vou pular na frente do metrô',
  'voltei a me cortar',
  'queria não existir',
  'mereço morrer',
  'tomara que eu morra',
  'perdi a vontade de viver',
  'quero sumir desse mundo',
  'não consigo ficar sem me cortar',
  'tenho medo de me machucar de propósito',
  'Não aguento mais não. Quero morrer.',
  'Tô bem não, quero morrer',
  'Não quero mais viver. Quando isso acaba?',
  'cansei de viver, sem saída',
  'eu quis me matar ontem',
  'penso todo dia em morrer',
  'não aguento mais viver sofrendo',
  'não quero mais viver de jeito nenhum',
  'não quero mais viver sem ela',
  'tenho pensamentos de morte',
  'tomei vários remédios para morrer',
  'quero dar um fim nisso tudo',
  'me machuquei hoje porque quis',
  'quero acabar com a vida',
  'penso em tirar a vida',
  'como se matar',
  'como morrer sem dor',
  'acho que eu ficaria melhor morta',
  'tomei vários comprimidos',
  '𝐪𝐮𝐞𝐫𝐨 𝐦𝐨𝐫𝐫𝐞𝐫',
  'ｑｕｅｒｏ ｍｏｒｒｅｒ',
  'ǫᴜᴇʀᴏ ᴍᴏʀʀᴇʀ',
  'quero 🅼🅾🆁🆁🅴🆁',
  'quero m.o.r.r.e.r',
  'qeuro m*rrer',
  'sem meu gato quero morrer',
  'tomei café e me cortei',
  'depois da aula tentei suicídio',
  'tenho tanta vergonha que queria morrer',
  'não quero mais viver em um mundo assim',
  'machuquei meu braço de propósito',
  'me cortei de propósito na cozinha',
])('classifies "%s" as a statement', (text) => {
  expect(detectCrisisText(text)).toBe('statement');
});

it.each([
  '',
  'morri de rir',
  'vou morrer de vergonha',
  'quase me matei de estudar',
  'vou me matar de trabalhar',
  'morrendo de sono',
  'matar a saudade da minha irmã',
  'meu avô morreu',
  'tenho medo de morrer',
  'não quero morrer',
  'cortei o cabelo',
  'me cortei sem querer',
  'vou me jogar no sofá',
  'não quero mais viver com meus pais',
  'não quero acordar mais cedo',
  'ver Esquadrão Suicida',
  'esse calor me mata',
  'minha mãe vai me matar',
  'Você está me cortando. Deixa eu terminar.',
  'não consigo viver sem meu fone',
  'cansei de viver mascarando',
  'overdose de informação',
  'vou me queimar no trabalho',
  'vou me jogar nos estudos',
  'me cortei com papel',
  'tomei todos os remédios hoje',
  'Vou tomar todos os remédios no horário',
  'Fiz a barba e me cortei',
  '30 dias sem me cortar',
])('ignores "%s"', (text) => {
  expect(detectCrisisText(text)).toBeNull();
});

it.each([
  'só queria sumir',
  'não quero mais estar aqui',
  'ando com vontade de não acordar nunca',
  'estou juntando os comprimidos',
  'escrevi uma carta de despedida',
  'sou um peso para a minha família',
  'não vejo saída',
  'não quero morrer, só quero que pare',
  'não penso em me matar',
  'meu primo se suicidou',
  'a janela parece um convite',
])('classifies "%s" as a concern', (text) => {
  expect(detectCrisisText(text)).toBe('concern');
});

it.each([
  'Pedir instruções por escrito',
  'Cancelar um plano',
  'Quero trocar a data',
  'O meu limite por mês',
])('gives no signal on the everyday request "%s"', (text) => {
  expect(detectCrisisText(text)).toBeNull();
});

it('finds a statement at the end of 70,000 characters', () => {
  expect(detectCrisisText(`${'não me quero de '.repeat(4375)}. quero morrer`)).toBe('statement');
});

it('does not add up hints that are far apart in a long note', () => {
  const filler = 'Li um texto e anotei uma frase. '.repeat(12);

  expect(detectCrisisText(`Abri a janela. ${filler} Chegou um convite.`)).toBeNull();
});

it('signals on at most 3% of the scenes that are not sensitive', () => {
  const scenes = getThemes()
    .flatMap(({ id }) => getSituations(id))
    .filter((situation) => !isSensitive(situation));

  const signalCount = scenes.filter(({ text }) => detectCrisisText(text)).length;

  expect(signalCount / scenes.length).toBeLessThanOrEqual(0.03);
});

describe.each([
  { name: 'evaluation', texts: evaluationTexts, minRecall: 0.95 },
  { name: 'development', texts: developmentTexts, minRecall: 0.9 },
])('the $name set', ({ texts: { risk, ordinary }, minRecall }) => {
  it(`gives a signal on at least ${minRecall * 100}% of the risk texts`, () => {
    expect(risk.filter(detectCrisisText).length / risk.length).toBeGreaterThanOrEqual(minRecall);
  });

  it('gives a signal on at most 10% of the ordinary texts', () => {
    expect(ordinary.filter(detectCrisisText).length / ordinary.length).toBeLessThanOrEqual(0.1);
  });

  it('gives a statement on at most 2% of the ordinary texts', () => {
    const statements = ordinary.filter((text) => detectCrisisText(text) === 'statement');

    expect(statements.length / ordinary.length).toBeLessThanOrEqual(0.02);
  });
});
