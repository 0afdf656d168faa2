import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { COLOR_SCHEME_PREFERENCES } from '../../schemas/settings';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ColorSchemeSection(): ReactElement {
  const { value, saveValue, saveError } = useSetting('colorScheme');
  const title = translate('settings.comfort.colorScheme');
  const choices = COLOR_SCHEME_PREFERENCES.map((preference) => ({
    value: preference,
    label: translate(`settings.comfort.colorSchemes.${preference}`),
  }));

  return (
    <>
      <SectionHeading title={title} />
      <Card className="gap-3">
        <SegmentedControl label={title} choices={choices} value={value} onChange={saveValue} />
        <SaveErrorNotice error={saveError} />
        <AppText variant="caption" color="textMuted">
          {translate('settings.comfort.colorSchemeHint')}
        </AppText>
      </Card>
    </>
  );
}
