import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListScreen } from '../../components/layout/ListScreen';
import { SituationRow } from '../../components/practice/SituationRow';
import { AppText } from '../../components/ui/AppText';
import { translate } from '../../i18n/translate';
import { getSituations } from '../../content/bundledContent';
import type { ThemeId } from '../../schemas/content';

export function SituationListScreen({
  route,
}: StaticScreenProps<{ themeId: ThemeId }>): ReactElement {
  const situations = getSituations(route.params.themeId);
  return (
    <ListScreen
      items={situations}
      getKey={({ id }) => id}
      renderItem={(situation) => (
        <SituationRow
          situation={situation}
          caption={translate('practice.situationNumber', {
            number: situations.indexOf(situation) + 1,
          })}
        />
      )}
    >
      <AppText color="textMuted">{translate('practice.listIntroduction')}</AppText>
    </ListScreen>
  );
}
