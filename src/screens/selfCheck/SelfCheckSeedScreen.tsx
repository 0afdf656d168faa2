import type { StaticScreenProps } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { CodeCard } from '../../components/sharing/CodeCard';
import { AppText } from '../../components/ui/AppText';
import { FactCard } from '../../components/ui/FactCard';
import { FactRow } from '../../components/ui/FactRow';
import { translate } from '../../i18n/translate';

export function SelfCheckSeedScreen({ route }: StaticScreenProps<{ seed: string }>): ReactElement {
  const { seed } = route.params;
  return (
    <Screen>
      <AppText role="heading" variant="scene">
        {translate('selfCheck.seed.heading')}
      </AppText>
      <AppText color="textMuted">{translate('selfCheck.seed.body')}</AppText>
      <CodeCard code={seed} shareMessage={translate('selfCheck.seed.shareMessage', { seed })} />
      <FactCard>
        <FactRow icon={Lock} text={translate('selfCheck.seed.privacy')} />
        <FactRow icon={List} text={translate('selfCheck.seed.sameOrder')} />
      </FactCard>
    </Screen>
  );
}
