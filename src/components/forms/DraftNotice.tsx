import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import type { DraftStatus } from '../../hooks/useDraft';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Shows that `draft` was restored, with a control that discards it. Render it above the fields. */
export function DraftNotice({
  draft,
}: {
  draft: Pick<DraftStatus, 'isRestored' | 'discardDraft'>;
}): ReactElement | null {
  if (!draft.isRestored) return null;
  return (
    <Notice
      icon={PencilLine}
      message={translate('forms.draft.unsaved')}
      action={{ label: translate('forms.draft.discard'), onPress: draft.discardDraft }}
    />
  );
}
