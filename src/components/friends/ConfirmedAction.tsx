import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useScrollToView } from '../../hooks/useScrollToView';
import { InlineConfirmation } from '../ui/InlineConfirmation';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

interface ConfirmedActionProps {
  label: string;
  icon: LucideIcon;
  question: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
}

/** A call that cannot be undone. Its button first states the consequences. */
export function ConfirmedAction({
  label,
  icon,
  question,
  confirmLabel,
  onConfirm,
}: ConfirmedActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction(onConfirm);
  const confirmationRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  function confirmAction(): void {
    setIsConfirming(false);
    void action.run();
  }

  if (isConfirming) {
    return (
      <View
        ref={confirmationRef}
        collapsable={false}
        onLayout={() => scrollToView(confirmationRef)}
      >
        <InlineConfirmation
          message={question}
          confirmLabel={confirmLabel}
          onConfirm={confirmAction}
          onCancel={() => setIsConfirming(false)}
        />
      </View>
    );
  }
  return (
    <>
      <FriendsErrorNotice error={action.error} onRetry={confirmAction} />
      <ServerButton
        variant="plain"
        icon={icon}
        label={label}
        isPending={action.isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}
