import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ThemeRow } from '../../components/practice/ThemeRow';
import { ReviewOffer } from '../../components/selfCheck/ReviewOffer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { getThemeAnswer } from '../../domain/selfCheck/selfCheck';
import { translate } from '../../i18n/translate';
import { getTheme } from '../../content/bundledContent';
import type { SelfCheckResult } from '../../schemas/selfCheck';

type SelfCheckResultParams = { result: SelfCheckResult; isUnsaved?: boolean };

export function SelfCheckResultScreen({
  route,
}: StaticScreenProps<SelfCheckResultParams>): ReactElement {
  const { result, isUnsaved } = route.params;
  const navigation = useNavigation();

  return (
    <Screen
      footer={
        <>
          <Button
            label={translate('selfCheck.result.allThemes')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true })}
          />
          <Button
            variant="secondary"
            icon={Share2}
            label={translate('selfCheck.result.share')}
            onPress={() => navigation.navigate('SelfCheckSeed', { seed: result.seed })}
          />
        </>
      }
    >
      {isUnsaved && <Notice message={translate('selfCheck.result.unsaved')} />}
      <AppText role="heading" variant="title">
        {translate('selfCheck.result.heading')}
      </AppText>
      {result.topThemes.map((themeId) => (
        <ThemeRow
          key={themeId}
          theme={getTheme(themeId)}
          subtitle={translate(`selfCheck.result.reasons.${getThemeAnswer(result, themeId)}`)}
        />
      ))}
      <AppText variant="caption" color="textMuted">
        {translate('selfCheck.result.body')} {translate('selfCheck.result.tieNote')}
      </AppText>
      <ReviewOffer result={result} />
    </Screen>
  );
}
