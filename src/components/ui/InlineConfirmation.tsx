import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMountDelay } from '../../hooks/useMountDelay';
import { translate } from '../../i18n/translate';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ScrollTarget } from './ScrollTarget';

interface InlineConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms an irreversible action inline, because a dialog would cover the crisis button. */
export function InlineConfirmation({
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: InlineConfirmationProps): ReactElement {
  const handleConfirm = useMountDelay(onConfirm);
  useAnnouncement(message);
  return (
    <ScrollTarget className="gap-3 rounded-option border border-outline bg-surface p-4">
      <AppText>{message}</AppText>
      <ButtonRow>
        <Button label={translate('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
      </ButtonRow>
    </ScrollTarget>
  );
}
