import type { ReactElement } from 'react';

import type { FormStatus } from '../../hooks/useForm';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Notice } from '../ui/Notice';
import { ScrollTarget } from '../ui/ScrollTarget';
import { CrisisOffer } from './CrisisOffer';

/**
 * Shows the crisis offer, the notice after Crisis and the save error. Render it below the fields.
 */
export function FormFeedback({ form }: { form: FormStatus }): ReactElement {
  const { hasSignal, hasOpenedCrisis, openCrisis } = form.crisis;
  const isFocused = useIsScreenFocused();
  return (
    <>
      {hasSignal && !hasOpenedCrisis && <CrisisOffer onOpenCrisis={openCrisis} />}
      {hasOpenedCrisis && isFocused && (
        <ScrollTarget isUnconditional>
          <Notice
            tone="primary"
            message={translate('forms.crisis.opened')}
            action={{ label: translate('forms.crisis.save'), onPress: form.submitForm }}
          />
        </ScrollTarget>
      )}
      <SaveErrorNotice error={form.saveError} />
    </>
  );
}
