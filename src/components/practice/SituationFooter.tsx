import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface SituationFooterProps {
  saveError: Error | null;
  mainLabel: string;
  onMainPress(): void;
  onSkip(): void;
}

export function SituationFooter({
  saveError,
  mainLabel,
  onMainPress,
  onSkip,
}: SituationFooterProps): ReactElement {
  return (
    <>
      <SaveErrorNotice error={saveError} />
      <ButtonRow>
        <Button variant="secondary" label={translate('practice.skip')} onPress={onSkip} />
        <Button label={mainLabel} onPress={onMainPress} />
      </ButtonRow>
    </>
  );
}
