import { getSituations } from '../../content/bundledContent';
import { THEME_IDS } from '../../schemas/content';
import { splitScene } from './scene';

const createNarration = (text) => ({ text, isSpeech: false });
const createSpeech = (text) => ({ text, isSpeech: true });

it.each([
  [
    'Ela diz: “Oi. Tudo bem?” Você para.',
    [createNarration('Ela diz:'), createSpeech('“Oi. Tudo bem?”'), createNarration('Você para.')],
  ],
  ['Ela diz: “Oi”.', [createNarration('Ela diz:'), createSpeech('“Oi”')]],
  ['Ela responde “ok” e sai.', [createNarration('Ela responde “ok” e sai.')]],
  ['Ela diz: “Oi”, e sai.', [createNarration('Ela diz: “Oi”, e sai.')]],
])('splits the scene %s', (sceneText, expectedSegments) => {
  expect(splitScene(sceneText)).toEqual(expectedSegments);
});

it('keeps the whole text of every bundled scene', () => {
  const scenes = THEME_IDS.flatMap(getSituations).map(({ text }) => text);

  const joinedScenes = scenes.map((scene) =>
    splitScene(scene)
      .map(({ text }) => text)
      .join(' '),
  );

  expect(joinedScenes).toEqual(scenes);
});
