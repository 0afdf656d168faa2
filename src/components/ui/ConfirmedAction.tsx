import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { InlineConfirmation } from './InlineConfirmation';

interface ConfirmedActionProps {
  question: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  renderTrigger(showQuestion: () => void, isPending: boolean): ReactElement;
  renderError?(error: Error, retry: () => void): ReactElement;
  /**
   * When true, confirming closes the question. By default it stays open, so that the user can
   * retry.
   */
  isClosedOnConfirm?: boolean;
}

/**
 * Guards an irreversible action: the trigger shows `question`, and a confirmation calls
 * `onConfirm`.
 */
export function ConfirmedAction({
  question,
  confirmLabel,
  onConfirm,
  renderTrigger,
  renderError,
  isClosedOnConfirm = false,
}: ConfirmedActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction(onConfirm);

  function confirmAction(): void {
    if (isClosedOnConfirm) setIsConfirming(false);
    void action.runAction();
  }

  const errorNotice = action.error && renderError?.(action.error, confirmAction);

  if (!isConfirming) {
    return (
      <>
        {isClosedOnConfirm && errorNotice}
        {renderTrigger(() => setIsConfirming(true), action.isPending)}
      </>
    );
  }

  return (
    <View className="gap-3">
      {!isClosedOnConfirm && errorNotice}
      <InlineConfirmation
        message={question}
        confirmLabel={confirmLabel}
        onConfirm={confirmAction}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
