import { detectCrisisText } from './crisisText';

it.each([
  'quero morrer',
  'QUERO MORRER',
  'Eu   quero\nmorrer.',
  'queroooo morrer',
  'só queria morrer',
  'vou me matar',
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
])('detects "%s"', (text) => {
  expect(detectCrisisText(text)).toBe(true);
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
])('ignores "%s"', (text) => {
  expect(detectCrisisText(text)).toBe(false);
});
