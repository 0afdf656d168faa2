import { logError } from './logError';

it('logs the context, name and code of an error, and not its message', () => {
  const writeLog = jest.spyOn(console, 'info');

  logError('Note save', Object.assign(new SyntaxError('private text'), { code: 'damaged' }));

  expect(writeLog.mock.calls).toEqual([['Note save failed: SyntaxError (damaged)']]);
});
