import { splitCardLines } from './cardLines';

describe('splitCardLines', () => {
  it.each([
    ['Procuro a Dra. Ana hoje. Pode chamar?', ['Procuro a Dra. Ana hoje.', 'Pode chamar?']],
    ['Sou Ana. Preciso de ajuda.', ['Sou Ana.', 'Preciso de ajuda.']],
    ['Use ana@example.com. Eu leio.', ['Use ana@example.com.', 'Eu leio.']],
    ['Onde é? É aqui?', ['Onde é?', 'É aqui?']],
  ])('gives each sentence of "%s" a line', (text, expectedLines) => {
    expect(splitCardLines(text)).toEqual(expectedLines);
  });

  it.each([
    'Moro na av. Paulista, 900.',
    'Desço na R. Augusta, perto da pça. Roosevelt.',
    'Procuro a profª. Ana C. Souza.',
    'Meu e-mail é Ana.Souza@example.com',
  ])('finds no sentence end inside "%s"', (text) => {
    expect(splitCardLines(text)).toEqual([text]);
  });

  it.each(['\n', '\r\n'])('keeps the lines that %j separates, and adds none', (lineEnd) => {
    const lines = ['Sou Ana. Moro aqui.', 'Apto. 12', 'Bloco B'];

    expect(splitCardLines(lines.join(lineEnd))).toEqual(lines);
  });
});
