import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { InlineConfirmation } from '../ui/InlineConfirmation';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

interface RemoveControlProps {
  label: string;
  question: string;
  confirmLabel: string;
  failureMessage: string;
  onRemove(): Promise<void>;
  /** Skipped when the user has opened another screen meanwhile, so that it never closes Crisis. */
  onRemoved(): void;
}

/** Removes the record that its screen shows, after a confirmation. */
export function RemoveControl({
  label,
  question,
  confirmLabel,
  failureMessage,
  onRemove,
  onRemoved,
}: RemoveControlProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(async () => {
    await onRemove();
    if (navigation.isFocused()) onRemoved();
  });

  if (!isConfirming) {
    return (
      <TextLink tone="crisis" icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
    );
  }
  return (
    <>
      {removal.error && <Notice tone="crisis" message={failureMessage} />}
      <InlineConfirmation
        message={question}
        confirmLabel={confirmLabel}
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
