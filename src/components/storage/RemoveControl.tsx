import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ConfirmedAction } from '../ui/ConfirmedAction';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

interface RemoveControlProps {
  label: string;
  question: string;
  confirmLabel: string;
  failureMessage: string;
  onRemove(): Promise<void>;
}

/** Calls `onRemove` after a confirmation, and shows `failureMessage` if it rejects. */
export function RemoveControl({
  label,
  failureMessage,
  onRemove,
  ...actionProps
}: RemoveControlProps): ReactElement {
  return (
    <ConfirmedAction
      {...actionProps}
      onConfirm={onRemove}
      renderError={() => <Notice tone="crisis" message={failureMessage} />}
      renderTrigger={(showQuestion) => (
        <TextLink tone="crisis" icon={Trash} label={label} onPress={showQuestion} />
      )}
    />
  );
}
