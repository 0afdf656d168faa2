import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { ThemeId } from '../../schemas/content';
import { CompanionCard } from '../companion/CompanionCard';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface ThemeFinishedViewProps {
  themeId: ThemeId;
  saveError: Error | null;
}

export function ThemeFinishedView({ themeId, saveError }: ThemeFinishedViewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button
            label={translate('practice.finished.otherTheme')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true })}
          />
          <Button
            variant="secondary"
            label={translate('practice.finished.showList')}
            onPress={() => navigation.navigate('SituationList', { themeId }, { pop: true })}
          />
        </>
      }
    >
      <CompanionCard
        scene="themeEnd"
        title={translate('practice.finished.title')}
        titleVariant="scene"
      >
        <AppText color="textMuted">{translate('practice.finished.body')}</AppText>
      </CompanionCard>
      <SaveErrorNotice error={saveError} />
    </Screen>
  );
}
