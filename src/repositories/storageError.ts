type StorageErrorCode =
  'read_failed' | 'write_failed' | 'newer_format' | 'limit_reached' | 'closed';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    key: string,
    cause?: unknown,
  ) {
    super(`Storage operation on key "${key}" failed with code ${code}`, { cause });
    this.name = 'StorageError';
  }
}
