import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { CompanionCard } from '../companion/CompanionCard';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function RestoreResult({ isFirstRun }: { isFirstRun: boolean }): ReactElement {
  const navigation = useNavigation();
  const enterApp = useSessionStore((state) => state.enterApp);
  const isFocused = useIsScreenFocused();
  const heading = translate('userData.restore.doneHeading');
  useAnnouncement(heading);

  // Entering the app closes every open screen, so it waits while Crisis covers this one.
  useEffect(() => {
    if (isFirstRun && isFocused) enterApp();
  }, [enterApp, isFirstRun, isFocused]);

  function openHome(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Screen footer={<Button label={translate('userData.restore.goHome')} onPress={openHome} />}>
      <CompanionCard scene="about" title={heading}>
        <AppText color="textMuted">{translate('userData.restore.doneBody')}</AppText>
      </CompanionCard>
    </Screen>
  );
}
