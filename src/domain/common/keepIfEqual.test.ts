import { keepIfEqual } from './keepIfEqual';

describe('keepIfEqual', () => {
  it('returns the current value when the next one has the same content', () => {
    const current = [{ id: 'first', tagIds: ['noise'] }];

    expect(keepIfEqual(current, [{ id: 'first', tagIds: ['noise'] }])).toBe(current);
  });

  it('returns the next value when a nested set differs', () => {
    const next = { ids: new Set(['second']) };

    expect(keepIfEqual({ ids: new Set(['first']) }, next)).toBe(next);
  });
});
