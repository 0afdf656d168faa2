import fc from 'fast-check';

import { parseJsonInChunks } from './parseJsonInChunks';

const parseText = (text) => parseJsonInChunks(text, () => undefined);

/** Returns an object with containers at three depths that each exceed a chunk. */
function createLongValue(item) {
  const items = Array(Math.ceil(70_000 / JSON.stringify(item).length)).fill(item);
  return { first: item, 'a "key"': { items, nested: [item, items, item] }, last: items };
}

const longText = JSON.stringify(createLongValue({ text: 'a, ] } \\ "b"' }));

afterEach(() => jest.restoreAllMocks());

it('returns what JSON.parse returns', async () => {
  const property = fc.asyncProperty(
    fc.jsonValue({ maxDepth: 3 }),
    fc.constantFrom(0, 2, '\t'),
    async (item, indentation) => {
      const text = JSON.stringify(createLongValue(item), null, indentation);

      expect(JSON.stringify(await parseText(text))).toBe(JSON.stringify(JSON.parse(text)));
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 15 });
});

it('passes JSON.parse at most 66,000 characters at a time', async () => {
  const parseSpy = jest.spyOn(JSON, 'parse');

  await parseText(longText);

  expect(Math.max(...parseSpy.mock.calls.map(([text]) => text.length))).toBeLessThan(66_000);
});

it.each([
  ['a cut', longText.slice(0, 100_000)],
  ['a missing last bracket', longText.slice(0, -1)],
  ['the wrong last bracket', `${longText.slice(0, -1)}]`],
  ['text after the end', `${longText}{}`],
  ['a missing comma after a long member', longText.replace(',"last"', '"last"')],
])('rejects %s with a SyntaxError', async (_name, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ name: 'SyntaxError' });
});

it.each([
  ['17 levels of nesting', '['.repeat(17) + ']'.repeat(17)],
  ['2,100,000 values', `[${'0,'.repeat(2_100_000)}0]`],
])('rejects %s with a RangeError', async (_name, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ name: 'RangeError' });
});
