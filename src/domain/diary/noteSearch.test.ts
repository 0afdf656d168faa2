import { createMoodEntry } from '../../../dev/seeds/sampleDiary';
import { createEntryMatcher, getNoteExcerpt } from './noteSearch';

describe('createEntryMatcher', () => {
  const entry = {
    ...createMoodEntry(0, 3, 3),
    note: 'Passeio com o 🐕 (à noite)',
    tagIds: ['alone'],
  };

  it.each([
    ['🐕', [], true],
    ['(A NOITE', ['alone'], true],
    ['.*', [], false],
    ['noite', ['alone', 'noise'], false],
  ])('tests the query "%s" with the tags %j as %s', (query, tagIds, isMatch) => {
    expect(createEntryMatcher({ query, tagIds })(entry)).toBe(isMatch);
  });
});

describe('getNoteExcerpt', () => {
  it('returns a short note on one line', () => {
    expect(getNoteExcerpt('Um dia\nlongo', '')).toBe('Um dia longo');
  });

  it('starts a few words before the match, and marks both cuts', () => {
    const note = `${'antes '.repeat(30)}Ônibus ${'depois '.repeat(30)}fim`;

    expect(getNoteExcerpt(note, 'onibus')).toMatch(/^… (antes ){4}Ônibus (depois ){11}…$/);
  });
});
