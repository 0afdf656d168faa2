import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useScrollToView } from '../../hooks/useScrollToView';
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
  const confirmationRef = useRef<View>(null);
  const scrollToView = useScrollToView();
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
    <View
      ref={confirmationRef}
      collapsable={false}
      onLayout={() => scrollToView(confirmationRef)}
      className="gap-3"
    >
      {removal.error && <Notice tone="crisis" message={failureMessage} />}
      <InlineConfirmation
        message={question}
        confirmLabel={confirmLabel}
        onConfirm={removal.run}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
