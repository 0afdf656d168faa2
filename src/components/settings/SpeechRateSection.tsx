import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { SPEECH_RATES } from '../../schemas/settings';
import { SpeakButton } from '../speech/SpeakButton';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';

export function SpeechRateSection(): ReactElement {
  const { value, saveValue, saveError } = useSetting('speechRate');
  const title = translate('speech.rate.title');
  const choices = SPEECH_RATES.map((rate) => ({
    value: rate,
    label: translate(`speech.rate.${rate}`),
  }));

  return (
    <>
      <SectionHeading title={title} />
      <Card className="gap-3">
        <SegmentedControl label={title} choices={choices} value={value} onChange={saveValue} />
        <SaveErrorNotice error={saveError} />
        <SpeakButton
          text={translate('speech.rate.sampleText')}
          label={translate('speech.rate.playSample')}
        />
        <AppText variant="caption" color="textMuted">
          {translate('speech.rate.hint')}
        </AppText>
      </Card>
    </>
  );
}
