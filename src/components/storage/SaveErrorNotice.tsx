import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { StorageError } from '../../repositories/storageError';
import { Notice } from '../ui/Notice';

/** Shows the message for a failed write. It renders nothing while `error` is null. */
export function SaveErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  const code = error instanceof StorageError ? error.code : 'write_failed';
  return <Notice tone="crisis" message={translate(`common.saveError.${code}`)} />;
}
