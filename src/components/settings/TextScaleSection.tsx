import type { ReactElement } from 'react';

import { stepTextScale, type StepDirection } from '../../domain/settings/settingSteps';
import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { Stepper } from './Stepper';

function formatScale(textScale: number): string {
  return `${Math.round(textScale * 100)}%`;
}

export function TextScaleSection(): ReactElement {
  const { value, saveValue, saveError } = useSetting('textScale');

  function saveStep(direction: StepDirection): void {
    const nextScale = stepTextScale(value, direction);
    void saveValue(nextScale, formatScale(nextScale));
  }

  return (
    <>
      <SectionHeading title={translate('settings.comfort.textScale')} />
      <Card className="gap-3">
        <Stepper
          valueText={formatScale(value)}
          decreaseLabel={translate('settings.comfort.smallerText')}
          increaseLabel={translate('settings.comfort.largerText')}
          canStep={(direction) => stepTextScale(value, direction) !== value}
          onStep={saveStep}
        />
        <SaveErrorNotice error={saveError} />
        <AppText variant="caption" color="textMuted">
          {translate('settings.comfort.textScaleHint')}
        </AppText>
      </Card>
    </>
  );
}
