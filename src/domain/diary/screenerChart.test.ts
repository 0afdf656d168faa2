import { createResult } from '../../../dev/seeds/sampleDiary';
import { buildScreenerChart } from './screenerChart';

// Each of the 22 totals of the GAD-7 has a row of height 10.
const size = { width: 124, height: 220 };

describe('buildScreenerChart', () => {
  it('positions the results by date and total', () => {
    const results = [
      createResult(10, 'GAD7', '0000000'),
      createResult(9, 'GAD7', '1111100'),
      createResult(0, 'GAD7', '3333333'),
    ];

    expect(buildScreenerChart('GAD7', results, size).linePath).toBe('M12,215L22,165L112,5');
  });

  it('gives each band the rows of its totals', () => {
    const { bands } = buildScreenerChart('GAD7', [], size);

    expect(bands.map(({ top, height }) => [top, height])).toEqual([
      [170, 50],
      [120, 50],
      [70, 50],
      [0, 70],
    ]);
  });
});
