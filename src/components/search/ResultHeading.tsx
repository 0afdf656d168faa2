import { memo, type ReactElement } from 'react';

import type { search } from '../../i18n/ptBR/search';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';

export const ResultHeading = memo(function ResultHeading({
  section,
}: {
  section: keyof typeof search.sections;
}): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted">
      {translate(`search.sections.${section}`)}
    </AppText>
  );
});
