import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ConfirmedAction } from '../ui/ConfirmedAction';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

interface ConfirmedServerActionProps {
  label: string;
  icon: LucideIcon;
  question: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
}

/** A call that cannot be undone. Its button first states the consequences. */
export function ConfirmedServerAction({
  label,
  icon,
  ...actionProps
}: ConfirmedServerActionProps): ReactElement {
  return (
    <ConfirmedAction
      {...actionProps}
      isClosedOnConfirm
      renderError={(error, retry) => <FriendsErrorNotice error={error} onRetry={retry} />}
      renderTrigger={(showQuestion, isPending) => (
        <ServerButton
          variant="plain"
          icon={icon}
          label={label}
          isPending={isPending}
          onPress={showQuestion}
        />
      )}
    />
  );
}
