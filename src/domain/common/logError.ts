/**
 * Writes a caught `error` to the device log. `context` names the failed operation, and must hold
 * no user data. The error's message is omitted, because it can quote the user's text.
 */
export function logError(context: string, error: unknown): void {
  const name = error instanceof Error ? error.name : typeof error;
  const code = error instanceof Error && 'code' in error ? ` (${String(error.code)})` : '';
  console.info(`${context} failed: ${name}${code}`);
}

/** Returns a handler for `Promise.catch` that logs the error and resolves to undefined. */
export function createErrorLogger(context: string): (error: unknown) => undefined {
  return (error) => void logError(context, error);
}
