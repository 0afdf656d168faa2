import type { ReactElement } from 'react';

import { useIsScreenFocused } from '../../hooks/useIsActive';
import { translate } from '../../i18n/translate';
import type { Screener } from '../../schemas/screener';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { StatusLine } from '../ui/StatusLine';
import { ScreenerResultDetails } from './ScreenerResultDetails';

interface AttemptResultViewProps {
  screener: Screener;
  isSaved: boolean;
  saveError: Error | undefined;
  onRetry(): void;
  onCorrect(): void;
  onClose(): void;
}

/** Shows the result of the current attempt and the status of its write. */
export function AttemptResultView({
  screener,
  isSaved,
  saveError,
  onRetry,
  onCorrect,
  onClose,
}: AttemptResultViewProps): ReactElement {
  // The save state is announced when it appears, which must not happen over Crisis.
  const isFocused = useIsScreenFocused();

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={translate('screeners.result.correct')}
            accessibleName={translate('screeners.result.correctLabel')}
            onPress={onCorrect}
          />
          <Button
            variant={saveError ? 'secondary' : 'primary'}
            label={translate('screeners.result.close')}
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <ScreenerResultDetails screener={screener} onRemoved={onClose}>
        {isFocused && saveError && (
          <>
            <SaveErrorNotice error={saveError} />
            <Button label={translate('common.retry')} onPress={onRetry} />
          </>
        )}
        {isFocused && isSaved && <StatusLine message={translate('screeners.result.saved')} />}
        {!isSaved && !saveError && (
          <AppText variant="label" color="textMuted">
            {translate('screeners.result.saving')}
          </AppText>
        )}
      </ScreenerResultDetails>
    </Screen>
  );
}
