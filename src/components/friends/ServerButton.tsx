import type { ComponentProps, ReactElement } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';

interface ServerButtonProps extends ComponentProps<typeof Button> {
  isPending?: boolean;
}

/** Renders a button that is disabled while the device is offline or `isPending` is true. */
export function ServerButton({
  label,
  isPending = false,
  isDisabled = false,
  ...buttonProps
}: ServerButtonProps): ReactElement {
  const isOnline = useFriendsStore((state) => state.isOnline);
  return (
    <Button
      {...buttonProps}
      label={isPending ? translate('friends.wait') : label}
      isDisabled={isDisabled || isPending || !isOnline}
    />
  );
}
