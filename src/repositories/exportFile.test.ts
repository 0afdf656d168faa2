import fixture from '../../../test/fixtures/export-v1.json';
import { getExportFileName, parseExportFile, serializeExportFile } from './exportFile';

const text = JSON.stringify(fixture);
const replaceData = (data) => ({ ...fixture, data: { ...fixture.data, ...data } });

describe('parseExportFile', () => {
  it.each([
    ['no change', text],
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line endings', `${JSON.stringify(fixture, null, 4).replaceAll('\n', '\r\n')}\r\n`],
    ['tab indentation', JSON.stringify(fixture, null, '\t')],
    ['another key order', JSON.stringify({ data: fixture.data, ...fixture })],
    ['escaped characters', text.replaceAll('ç', '\\u00e7').replaceAll('🐕', '\\ud83d\\udc15')],
  ])('opens the version 1 fixture with %s', (_name, variant) => {
    expect(parseExportFile(variant)).toEqual({ file: fixture });
  });

  it.each([
    ['an empty file', 'empty', '\uFEFF\n'],
    ['a PDF', 'foreign', '%PDF-1.7'],
    ['the JSON of another app', 'foreign', '{"version":1,"items":[]}'],
    ['a JSON null', 'foreign', 'null'],
    ['a newer version', 'newer_format', '{"format":"ao-lado-export","version":2}'],
    [
      'Latin-1',
      'wrong_encoding',
      Buffer.from(text, 'latin1')
        .toString()
        .replace(/[\0-\x1f]/g, ''),
    ],
    ['UTF-16', 'wrong_encoding', Buffer.from(text, 'utf16le').toString()],
    ['a missing section', 'invalid', JSON.stringify(replaceData({ screeners: undefined }))],
    ['one invalid record', 'invalid', text.replace(/"mood":\d/, '"mood":6')],
  ])('refuses %s as %s', (_name, refusalCause, variant) => {
    expect(parseExportFile(variant)).toEqual({ refusalCause });
  });

  it('refuses the file as truncated at every length after its format name', () => {
    const refusalCauses = new Set();
    for (let length = text.indexOf(','); length < text.length; length += 1) {
      refusalCauses.add(parseExportFile(text.slice(0, length)).refusalCause);
    }

    expect([...refusalCauses]).toEqual(['truncated']);
  });

  it('accepts a replacement character that the user typed', () => {
    const file = replaceData({ communicationCards: [{ id: 'card-1', text: 'a\uFFFDb' }] });

    expect(parseExportFile(serializeExportFile(file))).toEqual({ file });
  });

  it('drops a photo id', () => {
    const favoritePerson = { ...fixture.data.favoritePerson, photoId: 'photo-1' };

    expect(parseExportFile(JSON.stringify(replaceData({ favoritePerson })))).toEqual({
      file: fixture,
    });
  });
});

it('names the file after the local date', () => {
  expect(getExportFileName({ ...fixture, exportedAt: '2027-01-12T01:00:00.000Z' })).toBe(
    'ao-lado-2027-01-11.json',
  );
});
