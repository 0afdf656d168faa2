import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { CompanionCard } from '../companion/CompanionCard';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChooseThemeButton } from './ChooseThemeButton';

interface ListEndViewProps {
  saveError: Error | null;
  /** Absent when the situation was not opened from a list. */
  onShowList?(): void;
}

/** Is shown after the last situation of a list. */
export function ListEndView({ saveError, onShowList }: ListEndViewProps): ReactElement {
  return (
    <Screen
      footer={
        <>
          <ChooseThemeButton />
          {onShowList && (
            <Button
              variant="secondary"
              label={translate('practice.listEnd.showList')}
              onPress={onShowList}
            />
          )}
        </>
      }
    >
      <SaveErrorNotice error={saveError} />
      <CompanionCard
        scene="themeEnd"
        title={translate('practice.listEnd.title')}
        titleVariant="scene"
      >
        <AppText color="textMuted">{translate('practice.listEnd.body')}</AppText>
      </CompanionCard>
    </Screen>
  );
}
