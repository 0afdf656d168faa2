import { shareInFlightCall } from './shareInFlightCall';

it('runs the task once for concurrent callers', async () => {
  let runCount = 0;
  const { runTask } = shareInFlightCall(async () => ++runCount);

  expect(await Promise.all([runTask(), runTask()])).toEqual([1, 1]);
});

it('runs the task again after a rejection', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('first')).mockResolvedValue('second');
  const { runTask } = shareInFlightCall(task);
  await expect(runTask()).rejects.toThrow('first');

  expect(await runTask()).toBe('second');
});
